const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The project root is dev/, but src/, assets/ and node_modules/ are in the repository root.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
