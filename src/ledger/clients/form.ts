import * as z from 'zod';
import { encodeFieldError } from '../../values/fieldError';
import { createOptionalTextSchema, createRequiredTextSchema, TEXT_LIMITS } from '../fieldSchemas';

export const clientSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.name),
  company: createOptionalTextSchema(TEXT_LIMITS.name),
  phone: createOptionalTextSchema(TEXT_LIMITS.phone),
  email: createOptionalTextSchema(TEXT_LIMITS.email).refine(
    (email) => email === null || /^[^\s@]+@[^\s@]+$/.test(email),
    encodeFieldError({ code: 'invalidEmail' }),
  ),
  address: createOptionalTextSchema(TEXT_LIMITS.address),
  notes: createOptionalTextSchema(TEXT_LIMITS.notes),
});

export type ClientForm = z.input<typeof clientSchema>;
export type ClientValues = z.output<typeof clientSchema>;

export function toClientForm(client: Partial<ClientValues> = {}): ClientForm {
  return {
    name: client.name ?? '',
    company: client.company ?? '',
    phone: client.phone ?? '',
    email: client.email ?? '',
    address: client.address ?? '',
    notes: client.notes ?? '',
  };
}
