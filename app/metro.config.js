/* global __dirname */
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build ships the QR decoder itself, where expo-camera would fetch it from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
