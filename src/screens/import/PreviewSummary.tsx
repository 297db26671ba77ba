import { useLocalization } from '../../hooks/contexts';
import { getFieldLabel } from '../../i18n/importText';
import { listMissingFields } from '../../ledger/import/columns/fields';
import type { ImportPreview } from '../../ledger/import/preview';
import type { ImportTable } from '../../ledger/import/readTables';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { AmountRow, ValueRow } from '../../ui/ValueRow';
import { ENTRY_TYPES } from '../../values/enums';
import { useExceededLimits } from './useExceededLimits';

const RECORD_LABEL_KEYS = [
  ['clients', 'tabs.Clients'],
  ['projects', 'projects.title'],
  ['jobs', 'tabs.Jobs'],
  ['entries', 'entries.title'],
] as const;

function NewRecordsCard({ preview }: { preview: ImportPreview }) {
  const { t, formatCount } = useLocalization();
  const totals = preview.kind === 'entries' ? preview.totals : {};
  return (
    <Card label={t('importing.willAdd')}>
      <Text role="heading" variant="titleMedium">
        {t('importing.willAdd')}
      </Text>
      {RECORD_LABEL_KEYS.filter(([kind]) => preview.newRecords[kind].length > 0).map(
        ([kind, labelKey]) => (
          <ValueRow key={kind} label={t(labelKey)}>
            <Text variant="titleMedium">{formatCount(preview.newRecords[kind].length)}</Text>
          </ValueRow>
        ),
      )}
      {ENTRY_TYPES.map((type) => {
        const amount = totals[type];
        return (
          amount !== undefined && (
            <AmountRow key={type} label={t(`totals.${type}`)} amount={amount} />
          )
        );
      })}
    </Card>
  );
}

export function PreviewSummary({ table, preview }: { table: ImportTable; preview: ImportPreview }) {
  const { t } = useLocalization();
  const exceededLimits = useExceededLimits(preview);
  const [missingField] = listMissingFields(table.kind, table.mapping);
  if (missingField) {
    return (
      <Notice
        isError
        message={t('importing.missingColumn', { field: getFieldLabel(t, missingField) })}
      />
    );
  }

  return (
    <>
      {exceededLimits.map(({ kind, needed, remaining }) => (
        <Notice
          key={kind}
          isError
          message={t(`importing.overLimit.${kind}`, { needed, remaining })}
        />
      ))}
      {preview.newRows.length > 0 ? (
        <NewRecordsCard preview={preview} />
      ) : (
        <Notice message={t('importing.nothingNew')} />
      )}
      {preview.problems.length > 0 && (
        <Notice isError message={t('importing.problemRows', { count: preview.problems.length })} />
      )}
      {preview.skippedRowCount > 0 && (
        <Text variant="bodyMedium" tone="muted">
          {t('importing.skippedRows', { rows: preview.skippedRowCount })}
        </Text>
      )}
    </>
  );
}
