const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('./app.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

// The web bundle inlines the app config, which Metro's cache key does not cover.
config.cacheVersion += JSON.stringify(appConfig);

module.exports = config;
