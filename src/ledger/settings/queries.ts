import { settings } from '../../db/schema';
import type { DecimalMark } from '../../values/decimal';
import type { AmountFormat } from '../../values/money';
import type { ReadContext } from '../context';
import { requireRow } from '../records';

export type Settings = typeof settings.$inferSelect;

export async function getSettings({ db }: ReadContext): Promise<Settings> {
  return requireRow(await db.select().from(settings));
}

/** `decimalMark` comes from the screen, because it can depend on the device locale. */
export async function getAmountFormat(
  context: ReadContext,
  decimalMark: DecimalMark,
): Promise<AmountFormat> {
  const { currencyCode, minorDigits } = await getSettings(context);
  return { currencyCode, minorDigits, decimalMark };
}
