import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '../../hooks/useRead';
import { joinDetails } from '../../i18n/textDirection';
import { listClients } from '../../ledger/clients/queries';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { DebouncedSearchField } from '../../ui/DebouncedSearchField';

export function ClientsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [search, setSearch] = useState('');
  const result = usePagedRead(listClients, { search });
  const openNewClient = () => navigation.navigate('ClientEditor', {});
  const openImport = () => navigation.navigate('Import', { kind: 'clients' });

  return (
    <Screen
      title={t('tabs.Clients')}
      mainAction={{ label: t('clients.new'), onPress: openNewClient }}
    >
      <DebouncedSearchField label={t('clients.search')} onSearch={setSearch} />
      <PagedList
        result={result}
        renderRow={(client) => (
          <ListRow
            title={client.name}
            subtitle={joinDetails([
              client.company,
              t('jobs.openCount', { count: client.openJobCount }),
            ])}
            onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            message={search ? t('clients.noMatch') : t('clients.empty')}
            action={{ label: t('clients.add'), onPress: openNewClient }}
          >
            {!search && <Button label={t('clients.import')} onPress={openImport} />}
          </EmptyState>
        }
      />
    </Screen>
  );
}
