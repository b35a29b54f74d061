import { z } from 'zod';

import { LANGUAGES } from '../src/domain/types';

const optionsSchema = z.object({
  today: z.iso.date().optional(),
  demo: z.coerce.number().int().min(1).max(5000).optional(),
  lang: z.enum(LANGUAGES).optional(),
  failWrites: z.stringbool().optional(),
  failOpen: z.stringbool().optional(),
});

export type DevOptions = z.infer<typeof optionsSchema>;

export function readUrlOptions(): DevOptions {
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}

export function readEnvironmentOptions(): DevOptions {
  // Expo inlines a variable only where its full name is written out.
  return optionsSchema.parse({
    today: process.env.EXPO_PUBLIC_TODAY as unknown,
    demo: process.env.EXPO_PUBLIC_DEMO as unknown,
    lang: process.env.EXPO_PUBLIC_LANG as unknown,
    failWrites: process.env.EXPO_PUBLIC_FAIL_WRITES as unknown,
    failOpen: process.env.EXPO_PUBLIC_FAIL_OPEN as unknown,
  });
}
