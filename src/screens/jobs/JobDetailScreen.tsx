import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../hooks/contexts';
import { useCreateActions } from '../../hooks/useCreateActions';
import { useRead } from '../../hooks/useRead';
import { getJobDetail, isJobOverdue, type JobDetail } from '../../ledger/jobs/queries';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { OverdueBadge } from '../../ui/Badge';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { JobEntriesTab } from './JobEntriesTab';
import { StatusSwitcher } from './StatusSwitcher';
import { useJobMenuActions } from './useJobMenuActions';

function JobHeader({ job }: { job: JobDetail }) {
  const navigation = useStackNavigation();
  const today = useToday();
  return (
    <View style={[layout.gutter, layout.splitRow]}>
      <Touchable
        role="link"
        style={layout.shrink}
        onPress={() => navigation.navigate('ClientDetail', { clientId: job.clientId })}
      >
        <Text variant="titleMedium" tone="primary">
          {job.client.name}
        </Text>
      </Touchable>
      <View style={[layout.wrapRow, layout.shrink]}>
        {isJobOverdue(job, today) && <OverdueBadge />}
        <StatusSwitcher job={job} />
      </View>
    </View>
  );
}

function JobDetailView({ job }: { job: JobDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openNewEntry } = useCreateActions();
  const menuActions = useJobMenuActions(job);
  const createEntry = () => openNewEntry({ jobId: job.id });
  return (
    <Screen
      title={job.title}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('jobs.edit'),
          onPress: () => navigation.navigate('JobEditor', { jobId: job.id }),
        },
      ]}
      menuActions={menuActions}
      mainAction={{ label: t('entries.add'), onPress: createEntry }}
    >
      <JobHeader job={job} />
      <JobEntriesTab job={job} onCreate={createEntry} />
    </Screen>
  );
}

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>) {
  const { t } = useTranslation();
  const result = useRead(getJobDetail, route.params.jobId);
  return (
    <ReadView result={result} screenTitle={t('jobs.job')}>
      {(job) => <JobDetailView job={job} />}
    </ReadView>
  );
}
