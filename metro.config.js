const { getDefaultConfig } = require('@react-native/metro-config');
const { generate } = require('./scripts/generate');

generate();

module.exports = getDefaultConfig(__dirname);
