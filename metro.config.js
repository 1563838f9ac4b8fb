const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The feed's address is compiled in, and Metro's cache would otherwise keep the previous one.
config.cacheVersion = `${config.cacheVersion} ${process.env.EXPO_PUBLIC_CALENDAR_URL ?? ''}`;

// A module runs when it is first used, which spares a third of them at start.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (...args) => {
  const options = await getTransformOptions(...args);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

// NativeWind's rem is 14 on phones unless told otherwise.
module.exports = withNativeWind(config, { input: './global.css', configPath: './tailwind.config.ts', inlineRem: 16 });
