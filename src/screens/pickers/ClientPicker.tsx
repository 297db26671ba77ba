import { useTranslation } from 'react-i18next';
import { usePagedRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { saveClient } from '../../ledger/clients/commands';
import { toClientForm } from '../../ledger/clients/form';
import { listClients } from '../../ledger/clients/queries';
import { ListRow } from '../../ui/ListRow';
import { ChoiceList, RecordPicker, type ChoicesProps, type PickerProps } from './RecordPicker';

function ClientChoices({ searchText, canCreate, onSelect }: ChoicesProps) {
  const result = usePagedRead(listClients, { search: searchText });
  const createClient = useWrite(saveClient, onSelect);
  return (
    <ChoiceList
      result={result}
      searchText={searchText}
      onCreate={
        canCreate ? (name) => void createClient({ form: toClientForm({ name }) }) : undefined
      }
      renderRow={(client) => (
        <ListRow
          title={client.name}
          subtitle={client.company}
          onPress={() => onSelect(client.id)}
        />
      )}
    />
  );
}

export function ClientPicker(props: PickerProps) {
  const { t } = useTranslation();
  return (
    <RecordPicker {...props} title={t('clients.client')}>
      {(choicesProps) => <ClientChoices {...choicesProps} />}
    </RecordPicker>
  );
}
