let consoleSpy: jest.SpyInstance | undefined;

afterEach(() => consoleSpy?.mockRestore());

/** Hides the log of an injected failure until the end of the current test. */
export function silenceWarnings(level: 'warn' | 'error' = 'warn') {
  consoleSpy = jest.spyOn(console, level).mockImplementation(() => {});
}
