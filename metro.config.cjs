const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// The location index, the street tiles and the map glyphs ship as assets.
config.resolver.assetExts.push('bin', 'pmtiles', 'pbf');

module.exports = config;
