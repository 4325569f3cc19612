const { canvas } = require('./constants/colors.json');
const { version } = require('./package.json');

module.exports = {
  name: 'Levelpitch',
  slug: 'levelpitch',
  scheme: 'levelpitch',
  version,
  userInterfaceStyle: 'dark',
  backgroundColor: canvas,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.levelpitch', supportsTablet: true },
  android: {
    package: 'app.levelpitch',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: canvas },
    // A backup would copy the session token and cached profiles off the device.
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: canvas },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: canvas },
    ],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};
