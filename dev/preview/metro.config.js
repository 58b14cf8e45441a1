const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// Metro watches only workspaces, and would keep serving the first version of a simulator's file.
config.watchFolders.push(path.dirname(__dirname));

module.exports = config;
