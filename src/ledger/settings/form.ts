import * as z from 'zod';
import { createOptionalTextSchema, TEXT_LIMITS } from '../fieldSchemas';

export const businessDetailsSchema = z.object({
  businessName: createOptionalTextSchema(TEXT_LIMITS.name),
  businessContact: createOptionalTextSchema(TEXT_LIMITS.address),
  paymentDetails: createOptionalTextSchema(TEXT_LIMITS.address),
});

export type BusinessDetailsForm = z.input<typeof businessDetailsSchema>;

export function toBusinessDetailsForm(
  details: z.output<typeof businessDetailsSchema>,
): BusinessDetailsForm {
  return {
    businessName: details.businessName ?? '',
    businessContact: details.businessContact ?? '',
    paymentDetails: details.paymentDetails ?? '',
  };
}
