import { Platform } from 'react-native';
import { z } from 'zod';

import { FAKE_LOOKUP_MODES } from './fake-film-lookup';

/** Documented in dev/README.md. */
const switchesSchema = z.object({
  notebook: z.enum(['sample', 'empty', 'generated', 'crowded']).default('sample'),
  scale: z.coerce.number().positive().default(1),
  seed: z.coerce.number().int().default(1),
  permission: z.enum(['system', 'denied', 'camera-denied']).default('system'),
  network: z.enum(['system', 'offline']).default('system'),
  lookup: z.enum(FAKE_LOOKUP_MODES).default('results'),
  database: z.enum(['working', 'slow', 'unopenable', 'full']).default('working'),
});

export type Switches = z.output<typeof switchesSchema>;

/** Reads the page's query string in the browser, and `EXPO_PUBLIC_SWITCHES` everywhere. */
export function readSwitches(): Switches {
  const environmentQuery: unknown = process.env.EXPO_PUBLIC_SWITCHES;
  const pageQuery = Platform.OS === 'web' ? window.location.search : '';
  return switchesSchema.parse({
    ...Object.fromEntries(new URLSearchParams(z.string().default('').parse(environmentQuery))),
    ...Object.fromEntries(new URLSearchParams(pageQuery)),
  });
}
