import { memo } from 'react';
import { useLocalization } from '../../hooks/contexts';
import { describePricing } from '../../i18n/pricingText';
import { joinDetails } from '../../i18n/textDirection';
import type { EntryListItem } from '../../ledger/entries/list';
import { useStackNavigation } from '../../navigation/routes';
import { AmountText } from '../../ui/AmountText';
import type { IconName } from '../../ui/AppIcon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import type { EntryType } from '../../values/enums';
import { MILLI_PER_UNIT } from '../../values/quantity';
import { getRefundLabel } from './refundText';

export const ENTRY_ICONS: Record<EntryType, IconName> = {
  income: 'file-document-outline',
  payment: 'cash-check',
  expense: 'wallet-outline',
  material: 'package-variant-closed',
};

interface EntryRowProps {
  entry: EntryListItem;
  showsJob?: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, showsJob }: EntryRowProps) {
  const localization = useLocalization();
  const { t, formatDay } = localization;
  const navigation = useStackNavigation();
  const { type, quantityMilli } = entry;

  const typeName = t(`entryType.${type}`);
  const title = entry.description ?? entry.category ?? typeName;
  const isSingleItem = type === 'material' && quantityMilli === MILLI_PER_UNIT;

  return (
    <ListRow
      icon={ENTRY_ICONS[type]}
      title={title}
      trailing={<AmountText amount={entry.signedMinor} />}
      subtitle={joinDetails([
        formatDay(entry.date),
        title !== typeName && typeName,
        entry.isRefund && getRefundLabel(t, type),
        !isSingleItem && describePricing(localization, entry),
        entry.reference,
        entry.hasReceipt && t('entries.receipt'),
      ])}
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
    >
      {showsJob && (
        <Text variant="bodyMedium" tone="muted">
          {joinDetails([entry.jobTitle, entry.clientName])}
        </Text>
      )}
    </ListRow>
  );
});
