import type { Entry } from '../ledger/entries/queries';
import type { Localization } from './localization';

/** Returns "3 × €12.50" or "2 h × €45.00", or null for an entry without a quantity. */
export function describePricing(
  { t, formatQuantity, formatMoney }: Localization,
  { type, quantityMilli, unitCostMinor }: Pick<Entry, 'type' | 'quantityMilli' | 'unitCostMinor'>,
): string | null {
  if (quantityMilli === null || unitCostMinor === null) return null;
  return t(type === 'material' ? 'entries.quantityTimesCost' : 'entries.hoursTimesRate', {
    quantity: formatQuantity(quantityMilli),
    price: formatMoney(unitCostMinor),
  });
}
