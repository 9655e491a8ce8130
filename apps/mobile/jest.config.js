/**
 * The tests that reach code which asks for the platform: the device, the location prompts, and sheets
 * that hand over to a picker. CI runs the other tests as Android too.
 */
const PLATFORM_TESTS = [
  '**/src/{app,device,common/pickers}/**/*.test.{ts,tsx}',
  '**/{keepers,online-switch}.test.tsx',
];

/** These are plain CommonJS already, and large. */
const COMPILED = [
  '/lib/commonjs/.*\\.js$',
  '/react-native/Libraries/Renderer/implementations/',
  '/expo/virtual/streams\\.js$',
];

function project(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: preset.displayName,
    roots: ['<rootDir>/src'],
    testMatch,
    transformIgnorePatterns: [...preset.transformIgnorePatterns, ...COMPILED],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/../../test/phone/set-up.ts'],
  };
}

module.exports = {
  projects: [project('ios', ['**/*.test.{ts,tsx}']), project('android', PLATFORM_TESTS)],
  // A worker keeps some memory from each file that it has run.
  workerIdleMemoryLimit: '1.5GB',
  // A test that is the first to use a module also compiles it.
  testTimeout: 120_000,
};
