import * as z from 'zod/mini';

import type { Shelf } from '../storage/shelf';
import { createStored, type Stored } from '../storage/stored';

export const UPDATE_RATES = [15, 30, 60] as const;

const schema = z.object({
  updateRateSec: z.catch(z.literal(UPDATE_RATES), 30),
  autoCloseEnabled: z.catch(z.boolean(), true),
});

export type Settings = Readonly<z.infer<typeof schema>>;

export function createSettings(shelf: Shelf): Stored<Settings> {
  return createStored(
    shelf({ name: 'settings', kind: 'rider', schema }),
    schema.parse({})
  );
}
