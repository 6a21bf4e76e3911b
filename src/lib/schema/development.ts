import { z } from 'zod';

import { dilutionSchema } from './fields';

/** How run setup had the film developed. The run carries it to the journal. */
export const developmentSchema = z.object({
  exposureIndex: z.int().positive().nullable(),
  dilution: dilutionSchema,
});
