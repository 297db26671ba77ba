import * as z from 'zod';
import { JOB_STATUSES } from '../../values/enums';
import { encodeFieldError } from '../../values/fieldError';
import { formatAmountInput, parseAmount, type AmountFormat } from '../../values/money';
import {
  createOptionalFieldSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  optionalIdSchema,
  parseDay,
  requiredIdSchema,
  TEXT_LIMITS,
} from '../fieldSchemas';

export function createJobSchema(amountFormat: AmountFormat) {
  return z
    .object({
      title: createRequiredTextSchema(TEXT_LIMITS.title),
      clientId: requiredIdSchema,
      projectId: optionalIdSchema,
      description: createOptionalTextSchema(TEXT_LIMITS.notes),
      siteAddress: createOptionalTextSchema(TEXT_LIMITS.address),
      status: z.enum(JOB_STATUSES),
      startDate: createOptionalFieldSchema(parseDay),
      dueDate: createOptionalFieldSchema(parseDay),
      quotedAmount: createOptionalFieldSchema((text) => parseAmount(text, amountFormat)),
    })
    .refine(({ startDate, dueDate }) => !startDate || !dueDate || dueDate >= startDate, {
      path: ['dueDate'],
      message: encodeFieldError({ code: 'dueBeforeStart' }),
    })
    .transform(({ quotedAmount, ...values }) => ({ ...values, quotedAmountMinor: quotedAmount }));
}

export type JobForm = z.input<ReturnType<typeof createJobSchema>>;
export type JobValues = z.output<ReturnType<typeof createJobSchema>>;

export function toJobForm(job: Partial<JobValues>, amountFormat: AmountFormat): JobForm {
  return {
    title: job.title ?? '',
    clientId: job.clientId ?? '',
    projectId: job.projectId ?? '',
    description: job.description ?? '',
    siteAddress: job.siteAddress ?? '',
    status: job.status ?? 'open',
    startDate: job.startDate ?? '',
    dueDate: job.dueDate ?? '',
    quotedAmount: formatAmountInput(job.quotedAmountMinor ?? null, amountFormat),
  };
}
