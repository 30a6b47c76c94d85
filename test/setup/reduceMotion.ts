// Reanimated's native side sets this from the system setting, before the library loads.
Object.assign(globalThis, { _REANIMATED_IS_REDUCED_MOTION: true });

// In development Reanimated warns about the setting as it loads.
jest.spyOn(console, 'warn').mockImplementation();
