const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function requireApiUrl(config) {
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_API_URL must be the https:// origin of the Levelpitch server.');
  }
  return config;
}

/** Fails `expo prebuild` without a server address. The web build runs no mods and needs none. */
module.exports = function withRequiredApiUrl(config) {
  return withAndroidManifest(withInfoPlist(config, requireApiUrl), requireApiUrl);
};
