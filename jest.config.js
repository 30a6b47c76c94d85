const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedOptions = {
  roots: ['src', 'dev', 'test', 'scripts'].map((directory) => `<rootDir>/${directory}`),
  // A lookup of a sandbox global is slow enough to dominate signal-processing loops.
  sandboxInjectedGlobals: ['Math'],
};

/** Screens and native services run once per platform preset. */
const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
  setupFiles: ['<rootDir>/test/setup/typedArrays.js', '<rootDir>/test/setup/nativeModules.js'],
  // p-timeout ships only as an ES module, so it joins the preset's list of packages to transform.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(p-timeout|'),
  ),
  // The "react-native" export condition selects .mjs files, which Jest cannot load.
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  // The first renderRouter call transforms every route, which is slow with a cold cache.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/services/', '/test/engine/', '/test/e2e/'],
      setupFiles: ['<rootDir>/test/setup/typedArrays.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
