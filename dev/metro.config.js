const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is outside this project root, and Metro reloads only what it watches.
config.watchFolders = ['../src', '../assets'].map((directory) => path.join(__dirname, directory));

module.exports = config;
