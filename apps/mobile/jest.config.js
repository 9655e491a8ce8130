function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: preset.displayName,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // Libraries' CommonJS builds are compiled already.
    transformIgnorePatterns: [...preset.transformIgnorePatterns, '/lib/commonjs/.*\\.js$'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/../../test/phone/set-up.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  // A worker keeps some memory from each file that it has run.
  workerIdleMemoryLimit: '1.5GB',
  // A test that is the first to use a module also compiles it.
  testTimeout: 120_000,
};
