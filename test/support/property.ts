/** The fixed seed makes every run, on every machine, check the same inputs. */
export const PROPERTY_OPTIONS = { seed: 20_260_803, numRuns: 2000 };
