import * as z from 'zod';
import { PROJECT_STATUSES } from '../../values/enums';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  requiredIdSchema,
  TEXT_LIMITS,
} from '../fieldSchemas';

export const projectSchema = z.object({
  clientId: requiredIdSchema,
  name: createRequiredTextSchema(TEXT_LIMITS.name),
  status: z.enum(PROJECT_STATUSES),
  notes: createOptionalTextSchema(TEXT_LIMITS.notes),
});

export type ProjectForm = z.input<typeof projectSchema>;
export type ProjectValues = z.output<typeof projectSchema>;

export function toProjectForm(project: Partial<ProjectValues> = {}): ProjectForm {
  return {
    clientId: project.clientId ?? '',
    name: project.name ?? '',
    status: project.status ?? 'active',
    notes: project.notes ?? '',
  };
}
