import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
      searchLabel={canCreate ? t('picker.searchOrAdd') : undefined}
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

export function ChoiceList<Row extends { id: string }>({
  searchText,
  onCreate,
  ...listProps
}: ChoiceListProps<Row>) {
  const { t } = useTranslation();
  const name = searchText.trim();
  return (
    <>
      {onCreate && name !== '' && (
        <ListRow icon="plus" title={t('picker.add', { name })} onPress={() => onCreate(name)} />
      )}
      <PagedList
        {...listProps}
        emptyState={
          <EmptyState
            icon="magnify"
            message={onCreate && name === '' ? t('picker.typeToAdd') : t('picker.noMatch')}
          />
        }
      />
    </>
  );
}
