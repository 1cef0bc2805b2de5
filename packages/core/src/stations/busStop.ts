import { z } from 'zod';

import { coordinatesSchema } from '../geo';

export const busStopSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  letter: z.string().nullable(),
  /** "Hyde Park Corner", without the word "Towards". */
  towards: z.string().nullable(),
  lineIds: z.array(z.string()),
});
export type BusStop = z.infer<typeof busStopSchema>;
