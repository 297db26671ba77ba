import { useTranslation } from 'react-i18next';
import { useLocalization } from '../../hooks/contexts';
import { useCreateActions } from '../../hooks/useCreateActions';
import { useDelete } from '../../hooks/useDelete';
import { useFeedback } from '../../hooks/useFeedback';
import { useRead } from '../../hooks/useRead';
import { deleteClient } from '../../ledger/clients/commands';
import { getClientDetail, type ClientDetail } from '../../ledger/clients/queries';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { ContactRow } from '../shared/ContactRow';
import { JobsByStatusList } from '../shared/JobsByStatusList';
import { TotalsCard } from '../shared/TotalsCard';
import { ClientProjects } from './ClientProjects';

function ContactCard({ client }: { client: ClientDetail }) {
  const { t } = useTranslation();
  const { company, phone, email, address, notes } = client;
  if (!company && !phone && !email && !address && !notes) return null;
  return (
    <Card isList>
      {company && <ListRow icon="domain" title={company} />}
      <ContactRow kind="phone" value={phone} />
      <ContactRow kind="email" value={email} />
      <ContactRow kind="address" value={address} />
      {notes && <ListRow icon="note-text-outline" title={t('common.notes')} subtitle={notes} />}
    </Card>
  );
}

function ClientDetailView({ client }: { client: ClientDetail }) {
  const { t, isolateText } = useLocalization();
  const navigation = useStackNavigation();
  const { showError } = useFeedback();
  const { openNewJob } = useCreateActions();
  const confirmAndDelete = useDelete(deleteClient);
  const clientId = client.id;

  async function requestDeletion() {
    if (client.jobCount > 0) {
      showError(t('errors.clientHasJobs'));
      return;
    }
    const isDeleted = await confirmAndDelete(clientId, {
      title: t('common.deleteNamed', { name: isolateText(client.name) }),
      message:
        client.projectCount > 0
          ? t('clients.deleteProjects', { count: client.projectCount })
          : undefined,
    });
    if (isDeleted) navigation.goBack();
  }

  return (
    <Screen
      title={client.name}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('clients.edit'),
          onPress: () => navigation.navigate('ClientEditor', { clientId }),
        },
        {
          icon: 'delete-outline',
          label: t('clients.delete'),
          onPress: () => void requestDeletion(),
        },
      ]}
      mainAction={{ label: t('jobs.new'), onPress: () => openNewJob({ clientId }) }}
    >
      <JobsByStatusList filter={{ clientId }} onCreateJob={() => openNewJob({ clientId })}>
        <TotalsCard totals={client.totals} balances={client.balances}>
          {client.jobCount > 0 && (
            <Button
              mode="tonal"
              icon="send-outline"
              label={t('common.sendStatement')}
              onPress={() => navigation.navigate('Statement', { clientId })}
            />
          )}
        </TotalsCard>
        <ContactCard client={client} />
        <ClientProjects clientId={clientId} projectCount={client.projectCount} />
      </JobsByStatusList>
    </Screen>
  );
}

export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>) {
  const { t } = useTranslation();
  const result = useRead(getClientDetail, route.params.clientId);
  return (
    <ReadView result={result} screenTitle={t('clients.client')}>
      {(client) => <ClientDetailView client={client} />}
    </ReadView>
  );
}
