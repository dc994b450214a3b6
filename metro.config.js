const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The emoji search keywords.
config.resolver.assetExts.push("tsv");

module.exports = config;
