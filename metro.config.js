const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(path.dirname(module.filename));
config.resolver.assetExts.push('wasm');

// NativeWind's rem is 14 on phones, which would shrink the 4 px grid and the touch targets.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
