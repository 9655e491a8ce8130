function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: preset.displayName,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/../../test/phone/set-up.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  // A test that is the first to use a module also compiles it.
  testTimeout: 120_000,
};
