import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalization } from '../../hooks/contexts';
import type { PagedReadResult } from '../../hooks/useRead';
import { PickerSheet } from '../../ui/dialogs/PickerSheet';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';

export interface PickerProps {
  /** Offers to create a record named after the search text. */
  canCreate?: boolean;
  onSelect: (recordId: string) => void;
  onDismiss: () => void;
}

export interface ChoicesProps extends Omit<PickerProps, 'onDismiss'> {
  searchText: string;
}

interface RecordPickerProps extends PickerProps {
  title: string;
  children: (props: ChoicesProps) => ReactNode;
}

export function RecordPicker({
  title,
  canCreate,
  onSelect,
  onDismiss,
  children,
}: RecordPickerProps) {
  const { t } = useTranslation();
  function selectRecord(recordId: string) {
    onDismiss();
    onSelect(recordId);
  }
  return (
    <PickerSheet
      title={title}
      subtitle={canCreate ? t('picker.searchOrAdd') : undefined}
      onDismiss={onDismiss}
    >
      {(searchText) => children({ searchText, canCreate, onSelect: selectRecord })}
    </PickerSheet>
  );
}

interface ChoiceListProps<Row> {
  result: PagedReadResult<Row>;
  searchText: string;
  renderRow: (row: Row) => ReactElement;
  onCreate?: (name: string) => void;
}

/** The matches come before the row that adds a record, to prevent accidental duplicates. */
export function ChoiceList<Row extends { id: string; name?: string }>({
  searchText,
  onCreate,
  ...listProps
}: ChoiceListProps<Row>) {
  const { t, isolateText } = useLocalization();
  const name = searchText.trim();
  const isNameListed = listProps.result.data?.some(
    (row) => row.name?.toLowerCase() === name.toLowerCase(),
  );
  const addRow =
    onCreate && name !== '' && !isNameListed ? (
      <ListRow
        icon="plus"
        title={t('picker.add', { name: isolateText(name) })}
        onPress={() => onCreate(name)}
      />
    ) : null;
  const emptyMessage = onCreate ? t('picker.typeToAdd') : t('picker.noMatch');
  return (
    <PagedList
      {...listProps}
      ListFooterComponent={addRow}
      emptyState={addRow ? null : <EmptyState icon="magnify" message={emptyMessage} />}
    />
  );
}
