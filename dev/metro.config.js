const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The app's source is outside this Expo project.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList.push(/[\\/](\.venv|\.mypy_cache|test-results)[\\/]/);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

// The emoji search keywords.
config.resolver.assetExts.push("tsv");

module.exports = config;
