import Big from 'big.js';
import type { EntryType } from '../../../values/enums';
import { MAX_AMOUNT_MINOR, toMinor } from '../../../values/money';
import { calculateLineTotal, MILLI_PER_UNIT } from '../../../values/quantity';
import type { Checkpoint } from '../../../values/task';
import { hasQuantity, type EntryValues } from '../../entries/form';
import { forEachItem } from '../../chunks';
import { createFieldReader } from '../columns/fieldReader';
import { hasAnyField } from '../columns/fields';
import type { SourceRow } from '../formats/sheet';
import { failRow, type RowResult } from '../problems';
import type { ImportTable } from '../readTables';
import type { NumberColumn, NumberField, SignedNumber } from './numberColumn';
import { splitSign } from './numberText';
import { isOwnExport } from './ownExport';

type Pricing = Pick<EntryValues, 'quantityMilli' | 'unitCostMinor'>;

const NO_PRICING: Pricing = { quantityMilli: null, unitCostMinor: null };
const BLANK_OR_ZERO = /^[0.,]*$/;

/** Some banks write every debit with a minus sign. In other files a minus sign reverses a debit. */
async function hasNegativeDebits(table: ImportTable, checkpoint: Checkpoint): Promise<boolean> {
  if (!hasAnyField(table.mapping, 'debit')) return false;
  const { readText } = createFieldReader(table.mapping);
  let signSum = 0;
  await forEachItem(table.rows, checkpoint, (row) => {
    const text = readText(row, 'debit');
    if (/[1-9]/.test(text)) signSum += splitSign(text).isNegative ? -1 : 1;
  });
  return signSum < 0;
}

/** Tax is subtracted only if it is negative beside a plain positive amount, as withholding is. */
function getSignedTax(netAmount: SignedNumber, tax: SignedNumber | null): number {
  if (tax === null) return 0;
  const isDeduction = tax.isNegative && !netAmount.isNegative && !netAmount.direction;
  return isDeduction ? -tax.magnitude : tax.magnitude;
}

/** Combines a row's number columns into its amount and its quantity × unit cost. */
export async function createAmountReader(
  table: ImportTable,
  columns: Record<NumberField, NumberColumn>,
  minorDigits: number,
  checkpoint: Checkpoint,
) {
  const areDebitsNegative = await hasNegativeDebits(table, checkpoint);
  const hasHoursColumn = hasAnyField(table.mapping, 'hours');
  const isQuantityHourly = isOwnExport(table);
  // After a currency change that added digits, a stored amount can be rounded to a whole unit.
  const toleranceMinor = isOwnExport(table) ? 10 ** minorDigits / 2 : 0;
  const { readText } = createFieldReader(table.mapping);
  const getQuantityField = (row: SourceRow) => (readText(row, 'hours') ? 'hours' : 'quantity');

  function readDebitOrCredit(row: SourceRow): RowResult<SignedNumber | null> {
    const debit = columns.debit.readNumber(row);
    if (!debit.ok) return debit;
    const credit = columns.credit.readNumber(row);
    if (!credit.ok) return credit;
    if (debit.value?.magnitude && credit.value?.magnitude)
      return failRow('credit', 'debitAndCredit');

    if (debit.value?.magnitude) {
      const isReversal = debit.value.isNegative !== areDebitsNegative;
      return { ok: true, value: { ...debit.value, direction: 'debit', isNegative: isReversal } };
    }
    if (credit.value) return { ok: true, value: { ...credit.value, direction: 'credit' } };
    return debit;
  }

  function calculateAmount(row: SourceRow): RowResult<SignedNumber> {
    const unitCost = columns.unitCost.readNumber(row);
    if (!unitCost.ok) return unitCost;
    if (!unitCost.value) return failRow('amount', { code: 'required' });
    const quantity = columns[getQuantityField(row)].readNumber(row);
    if (!quantity.ok) return quantity;
    // A blank quantity means one item, but a rate without hours is not one hour's work.
    if (!quantity.value && hasHoursColumn) return failRow('hours', { code: 'required' });

    const { magnitude: quantityMilli = MILLI_PER_UNIT, isNegative = false } = quantity.value ?? {};
    const total = calculateLineTotal(quantityMilli, toMinor(unitCost.value.magnitude));
    if (!total.ok) return failRow('unitCost', total.error);
    return {
      ok: true,
      value: { magnitude: total.value, isNegative: isNegative !== unitCost.value.isNegative },
    };
  }

  /** Returns the amount before the tax column is added. */
  function readAmount(row: SourceRow): RowResult<SignedNumber> {
    let amount = readDebitOrCredit(row);
    if (amount.ok && !amount.value) amount = columns.amount.readNumber(row);
    if (!amount.ok) return amount;
    if (!amount.value) return calculateAmount(row);
    return amount.value.magnitude === 0
      ? failRow('amount', 'zeroAmount')
      : { ok: true, value: amount.value };
  }

  function readPricing(row: SourceRow, type: EntryType, amount: number): RowResult<Pricing> {
    const quantityField = getQuantityField(row);
    const isHourly = isQuantityHourly || quantityField === 'hours';
    if (!hasQuantity({ type, isHourly }) || BLANK_OR_ZERO.test(readText(row, quantityField))) {
      return { ok: true, value: NO_PRICING };
    }
    const quantity = columns[quantityField].readNumber(row);
    if (!quantity.ok) return quantity;
    if (!quantity.value) return { ok: true, value: NO_PRICING };
    const unitCost = columns.unitCost.readNumber(row);
    if (!unitCost.ok) return unitCost;

    const quantityMilli = quantity.value.magnitude;
    // A derived unit cost is kept only if it gives the exact amount again.
    const unitCostMinor = toMinor(
      unitCost.value?.magnitude ??
        new Big(amount).times(MILLI_PER_UNIT).div(quantityMilli).round().toNumber(),
    );
    const total =
      unitCostMinor <= MAX_AMOUNT_MINOR && calculateLineTotal(quantityMilli, unitCostMinor);
    const maxDifference = unitCost.value ? toleranceMinor : 0;
    if (total && total.ok && Math.abs(total.value - amount) <= maxDifference)
      return { ok: true, value: { quantityMilli, unitCostMinor } };
    return unitCost.value ? failRow('amount', 'amountMismatch') : { ok: true, value: NO_PRICING };
  }

  /** Returns the values to store for a row whose `readAmount` gave `netAmount`. */
  function readStoredAmounts(
    row: SourceRow,
    type: EntryType,
    netAmount: SignedNumber,
  ): RowResult<Pricing & Pick<EntryValues, 'amountMinor'>> {
    const tax = columns.tax.readNumber(row);
    if (!tax.ok) return tax;
    const amountMinor = toMinor(netAmount.magnitude + getSignedTax(netAmount, tax.value));
    if (amountMinor <= 0) return failRow('tax', { code: 'notPositive' });
    if (amountMinor > MAX_AMOUNT_MINOR) return failRow('tax', { code: 'lineTooLarge' });
    const pricing = readPricing(row, type, netAmount.magnitude);
    if (!pricing.ok) return pricing;

    const { quantityMilli, unitCostMinor } =
      amountMinor === netAmount.magnitude ? pricing.value : NO_PRICING;
    if (type === 'material' && quantityMilli === null) {
      return {
        ok: true,
        value: { amountMinor, quantityMilli: MILLI_PER_UNIT, unitCostMinor: amountMinor },
      };
    }
    return { ok: true, value: { amountMinor, quantityMilli, unitCostMinor } };
  }

  return { readAmount, readStoredAmounts };
}

export type AmountReader = Awaited<ReturnType<typeof createAmountReader>>;
