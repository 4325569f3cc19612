const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Escaping every non-ASCII letter adds about 8 KB to a gzipped Greek or Cyrillic translation.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = config;
