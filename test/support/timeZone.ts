import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env. Only the original changes the time zone of Date.
const { env } = runInThisContext('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
  env.TZ = originalTimeZone;
});

/** Sets the device's time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}
