import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFieldLabel } from '../../i18n/importText';
import {
  assignColumn,
  IMPORT_FIELDS,
  listMissingFields,
  type ColumnMapping,
  type ImportField,
} from '../../ledger/import/columns/fields';
import type { ImportTable } from '../../ledger/import/readTables';
import { Card } from '../../ui/Card';
import { OptionDialog } from '../../ui/dialogs/OptionDialog';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { truncateCellText } from './truncateCellText';

const NO_FIELD = 'none';
const MAX_LISTED_COLUMN_COUNT = 200;

interface ColumnsCardProps {
  table: ImportTable;
  onChange: (mapping: ColumnMapping) => void;
}

/** Lists the file's non-empty columns with the field that each is read as, for correction. */
export function ColumnsCard({ table, onChange }: ColumnsCardProps) {
  const { t } = useTranslation();
  const { kind, headers, samples, mapping } = table;
  const [isExpanded, setIsExpanded] = useState(listMissingFields(kind, mapping).length > 0);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const filledIndexes = samples.flatMap((sample, index) => (sample === '' ? [] : index));
  const usedCount = filledIndexes.filter((index) => mapping[index]).length;

  const getTitle = (index: number) =>
    truncateCellText(headers[index] || t('importing.column', { column: index + 1 }));
  const getField = (index: number) => mapping[index]?.field ?? NO_FIELD;
  const getLabel = (field: ImportField | typeof NO_FIELD) =>
    field === NO_FIELD ? t('importing.notImported') : getFieldLabel(t, field);

  return (
    <Card isList>
      <ListRow
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        title={t('importing.columns')}
        subtitle={t('importing.columnsUsed', { used: usedCount, total: filledIndexes.length })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        filledIndexes.slice(0, MAX_LISTED_COLUMN_COUNT).map((index) => (
          <ListRow
            key={index}
            title={getTitle(index)}
            subtitle={truncateCellText(samples[index] ?? '')}
            trailing={
              <Text variant="labelLarge" tone={mapping[index] ? 'primary' : 'muted'}>
                {getLabel(getField(index))}
              </Text>
            }
            onPress={() => setEditedIndex(index)}
          />
        ))}
      {editedIndex !== null && (
        <OptionDialog
          title={getTitle(editedIndex)}
          options={([NO_FIELD, ...IMPORT_FIELDS[kind]] as const).map((value) => ({
            value,
            label: getLabel(value),
          }))}
          value={getField(editedIndex)}
          onSelect={(field) =>
            onChange(assignColumn(mapping, editedIndex, field === NO_FIELD ? null : field))
          }
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}
