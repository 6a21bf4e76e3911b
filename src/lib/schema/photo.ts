import { z } from 'zod';

import { idSchema, instantSchema } from './fields';

export const photoSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
