let warningSpy: jest.SpyInstance | undefined;

afterEach(() => warningSpy?.mockRestore());

/** Hides, for the current test, the warning that the app logs about an injected failure. */
export function silenceWarnings() {
  warningSpy = jest.spyOn(console, 'warn').mockImplementation();
}
