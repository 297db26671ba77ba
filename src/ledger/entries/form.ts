import * as z from 'zod';
import type { Day } from '../../values/day';
import { ENTRY_TYPES, type EntryType } from '../../values/enums';
import { failParse, type FieldError, type ParseResult } from '../../values/fieldError';
import { formatAmountInput, parseAmount, type AmountFormat, type Minor } from '../../values/money';
import {
  calculateLineTotal,
  formatQuantityInput,
  MILLI_PER_UNIT,
  parseQuantity,
} from '../../values/quantity';
import {
  addFieldError,
  createFieldSchema,
  createOptionalTextSchema,
  parseDay,
  requiredIdSchema,
  TEXT_LIMITS,
} from '../fieldSchemas';
import { imageSchema } from '../photos/form';

interface PricingForm {
  type: EntryType;
  /** Prices income or an expense as hours × rate. */
  isHourly: boolean;
  /** The unit cost or hourly rate if the entry has a quantity; otherwise the whole amount. */
  amount: string;
  quantity: string;
}

export interface Pricing {
  amountMinor: Minor;
  quantityMilli: number | null;
  unitCostMinor: Minor | null;
}

type PricingResult =
  { ok: true; value: Pricing } | { ok: false; error: FieldError; fieldName: 'amount' | 'quantity' };

export function supportsHours(type: EntryType): boolean {
  return type === 'income' || type === 'expense';
}

export function hasQuantity({ type, isHourly }: Pick<PricingForm, 'type' | 'isHourly'>): boolean {
  return type === 'material' || (isHourly && supportsHours(type));
}

function parsePositiveAmount(text: string, amountFormat: AmountFormat): ParseResult<Minor> {
  const result = parseAmount(text, amountFormat);
  return result.ok && result.value === 0 ? failParse('notPositive') : result;
}

/** `storedPricing` is that of the entry being edited. */
export function parsePricing(
  form: PricingForm,
  amountFormat: AmountFormat,
  storedPricing?: Pricing,
): PricingResult {
  const amount = parsePositiveAmount(form.amount, amountFormat);
  if (!amount.ok) return { ...amount, fieldName: 'amount' };
  if (!hasQuantity(form)) {
    return {
      ok: true,
      value: { amountMinor: amount.value, quantityMilli: null, unitCostMinor: null },
    };
  }

  const quantity = parseQuantity(form.quantity, amountFormat.decimalMark);
  if (!quantity.ok) return { ...quantity, fieldName: 'quantity' };
  // After a currency change that added digits, the product would round to another amount.
  if (
    storedPricing?.quantityMilli === quantity.value &&
    storedPricing.unitCostMinor === amount.value
  ) {
    const { amountMinor, quantityMilli, unitCostMinor } = storedPricing;
    return { ok: true, value: { amountMinor, quantityMilli, unitCostMinor } };
  }
  const total = calculateLineTotal(quantity.value, amount.value);
  if (!total.ok) return { ...total, fieldName: 'quantity' };
  return {
    ok: true,
    value: { amountMinor: total.value, quantityMilli: quantity.value, unitCostMinor: amount.value },
  };
}

const entryFieldsSchema = z.object({
  jobId: requiredIdSchema,
  type: z.enum(ENTRY_TYPES),
  isHourly: z.boolean(),
  amount: z.string(),
  quantity: z.string(),
  isRefund: z.boolean(),
  isPaidNow: z.boolean(),
  date: createFieldSchema(parseDay),
  description: createOptionalTextSchema(TEXT_LIMITS.description),
  category: createOptionalTextSchema(TEXT_LIMITS.label),
  reference: createOptionalTextSchema(TEXT_LIMITS.label),
  /** If absent, the entry's receipt stays as it is. */
  receipt: imageSchema.optional(),
});

export function createEntrySchema(amountFormat: AmountFormat, storedPricing?: Pricing) {
  return entryFieldsSchema.transform(
    ({ isHourly, amount, quantity, isPaidNow, receipt, ...fields }, context) => {
      const pricingForm = { type: fields.type, isHourly, amount, quantity };
      const pricing = parsePricing(pricingForm, amountFormat, storedPricing);
      if (!pricing.ok) return addFieldError(context, pricing.error, pricing.fieldName);
      return { values: { ...fields, ...pricing.value }, isPaidNow, receipt };
    },
  );
}

export type EntryForm = z.input<typeof entryFieldsSchema>;
export type EntryValues = z.output<ReturnType<typeof createEntrySchema>>['values'];

export function toEntryForm(
  entry: Partial<EntryValues> & { type: EntryType; date: Day },
  amountFormat: AmountFormat,
): EntryForm {
  return {
    jobId: entry.jobId ?? '',
    type: entry.type,
    isHourly: supportsHours(entry.type) && Boolean(entry.quantityMilli),
    amount: formatAmountInput(entry.unitCostMinor ?? entry.amountMinor ?? null, amountFormat),
    quantity: formatQuantityInput(entry.quantityMilli ?? MILLI_PER_UNIT, amountFormat.decimalMark),
    isRefund: entry.isRefund ?? false,
    isPaidNow: false,
    date: entry.date,
    description: entry.description ?? '',
    category: entry.category ?? '',
    reference: entry.reference ?? '',
  };
}
