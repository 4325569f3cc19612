const { DEFAULT_LANGUAGE, LANGUAGES } = require('@levelpitch/domain/languages.js');
const { canvas } = require('./constants/colors.json');
const { appId } = require('./constants/identifiers.json');
const { version } = require('./package.json');

/** The texts of iOS's permission prompts. Android writes its own. */
function getPermissionTexts(language) {
  const { permissions } = require(`./locales/${language}.json`);
  return {
    NSPhotoLibraryUsageDescription: permissions.photos,
    NSCameraUsageDescription: permissions.camera,
    NSMicrophoneUsageDescription: permissions.microphone,
  };
}

module.exports = {
  name: 'Levelpitch',
  slug: 'levelpitch',
  scheme: 'levelpitch',
  version,
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: canvas,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: getPermissionTexts(language) }]),
  ),
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...getPermissionTexts(DEFAULT_LANGUAGE) },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      // Android tints a themed icon, and reads only this image's transparency.
      monochromeImage: './assets/mark.png',
      backgroundColor: canvas,
    },
    // For the identity provider's page in the web view.
    permissions: ['android.permission.CAMERA', 'android.permission.MODIFY_AUDIO_SETTINGS'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    // A backup would copy the session token and cached profiles off the device.
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: canvas },
  plugins: [
    './plugins/withRequiredApiUrl',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: canvas },
    ],
    'expo-image-picker',
    // `DirectionView` mirrors the layout for the app's language, whatever the device's is.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
  ],
};
