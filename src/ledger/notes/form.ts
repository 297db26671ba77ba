import * as z from 'zod';
import { createRequiredTextSchema, requiredIdSchema, TEXT_LIMITS } from '../fieldSchemas';

export const noteSchema = z.object({
  jobId: requiredIdSchema,
  body: createRequiredTextSchema(TEXT_LIMITS.notes),
});

export type NoteForm = z.input<typeof noteSchema>;
