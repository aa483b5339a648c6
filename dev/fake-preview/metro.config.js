const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without the repository root, edits to src/ are served stale.
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
