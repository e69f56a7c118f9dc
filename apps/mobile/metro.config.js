// Expo's defaults, and the page reader's files as assets.
const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// Here, so that every way of bundling the app has them, Xcode's and Gradle's included.
execFileSync(process.execPath, ['scripts/prepare-reader.mjs'], {
  cwd: __dirname,
  stdio: 'inherit',
});

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('bin', 'onnx', 'wasm');
module.exports = config;
