import { useLocalization } from '../../hooks/contexts';
import { describeProblemCause, getColumnName } from '../../i18n/importText';
import { joinDetails } from '../../i18n/textDirection';
import type { ClientValues } from '../../ledger/clients/form';
import type { ImportedEntry } from '../../ledger/import/entries/rowParser';
import type { ParsedRow } from '../../ledger/import/parseRows';
import type { ImportProblem } from '../../ledger/import/problems';
import type { ImportTable } from '../../ledger/import/readTables';
import { AmountText } from '../../ui/AmountText';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { negateMinor } from '../../values/money';
import { ENTRY_ICONS } from '../shared/EntryRow';
import { getRefundLabel } from '../shared/refundText';
import { truncateCellText } from './truncateCellText';

export type PreviewItem = ImportProblem | ParsedRow<ClientValues | ImportedEntry>;

function ProblemRow({ problem, table }: { problem: ImportProblem; table: ImportTable }) {
  const { t } = useLocalization();
  const { rowNumber, field, value, cause } = problem;
  const position = t(table.format === 'vcard' ? 'importing.contact' : 'importing.row', {
    row: rowNumber,
  });
  return (
    <ListRow
      title={joinDetails([position, field && getColumnName(t, table, field)])}
      subtitle={truncateCellText(value)}
    >
      <Text variant="bodyMedium" tone="error">
        {describeProblemCause(t, cause)}
      </Text>
    </ListRow>
  );
}

function ImportedEntryRow({ entry }: { entry: ImportedEntry }) {
  const { t, formatDay } = useLocalization();
  const typeName = t(`entryType.${entry.type}`);
  const title = entry.description ?? entry.category;
  return (
    <ListRow
      icon={ENTRY_ICONS[entry.type]}
      title={truncateCellText(title ?? typeName)}
      trailing={
        <AmountText amount={entry.isRefund ? negateMinor(entry.amountMinor) : entry.amountMinor} />
      }
      subtitle={joinDetails([
        formatDay(entry.date),
        title && typeName,
        entry.isRefund && getRefundLabel(t, entry.type),
        entry.job ?? entry.project,
        entry.client,
      ])}
    />
  );
}

export function PreviewRow({ item, table }: { item: PreviewItem; table: ImportTable }) {
  if ('cause' in item) return <ProblemRow problem={item} table={table} />;
  if ('date' in item.values) return <ImportedEntryRow entry={item.values} />;
  const { name, company, phone, email, address } = item.values;
  return <ListRow title={name} subtitle={joinDetails([company, phone, email, address])} />;
}
