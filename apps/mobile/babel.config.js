const FOR_PHONES = { presets: ['babel-preset-expo'] };

// Every test file loads its modules afresh, so a module is compiled and loaded only when it is used.
const FOR_JEST = {
  presets: [
    [
      'babel-preset-expo',
      {
        lazyImports: () => true,
        // What Metro chooses for the phones' engine. Jest names no engine, and would get older syntax.
        unstable_transformProfile: 'hermes-stable',
        // Reanimated's mock runs no worklets.
        reanimated: false,
      },
    ],
  ],
  plugins: ['react-native-paper/babel'],
};

module.exports = (api) =>
  api.caller((caller) => caller?.bundler) === 'jest' ? FOR_JEST : FOR_PHONES;
