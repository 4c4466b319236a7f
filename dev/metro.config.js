const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// This project root imports src/, test/fakes/ and node_modules/ from the parent directory.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
