const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // A compiled `import()` holds an absolute path that NativeWind's transformer leaves out of the
  // cache key, so two checkouts on one machine must not share cache entries.
  cacheVersion: __dirname,
});

// NativeWind's default rem is 14, which would shrink every Tailwind size.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
