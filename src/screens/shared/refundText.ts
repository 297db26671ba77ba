import type { TFunction } from 'i18next';
import type { EntryType } from '../../values/enums';

/** No money goes back when income is lowered, so that is called a discount. */
export function getRefundLabel(t: TFunction, type: EntryType): string {
  return type === 'income' ? t('statement.discount') : t('entries.refund');
}
