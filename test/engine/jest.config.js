module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/engine'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/test/engine/globalSetup.ts',
  setupFiles: ['<rootDir>/test/setup/typedArrays.js'],
  // A lookup of a sandbox global is slow enough to dominate signal-processing loops.
  sandboxInjectedGlobals: ['Math'],
  // Jest's default leaves a core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  // The 90-minute session takes a few minutes to render.
  testTimeout: 20 * 60_000,
};
