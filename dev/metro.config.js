const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// This directory is a second Expo project, whose source and node_modules are one level up.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
