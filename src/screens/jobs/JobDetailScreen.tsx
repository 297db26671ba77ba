import { useTranslation } from 'react-i18next';
import { useCreateActions } from '../../hooks/useCreateActions';
import { useGate } from '../../hooks/useGate';
import { useRead } from '../../hooks/useRead';
import { getJobDetail, type JobDetail } from '../../ledger/jobs/queries';
import { useStackNavigation, type JobTab, type ScreenProps } from '../../navigation/routes';
import type { Action } from '../../ui/Button';
import { PinnedContent } from '../../ui/fontScale';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { TabStrip } from '../../ui/TabStrip';
import { JobNotesTab } from '../notes/JobNotesTab';
import { JobPhotosTab } from '../photos/JobPhotosTab';
import { JobEntriesTab } from './JobEntriesTab';
import { JobHeader } from './JobHeader';
import { useJobMenuActions } from './useJobMenuActions';

function useMainActions(jobId: string): Record<JobTab, Action> {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openNewEntry } = useCreateActions();
  const runGated = useGate();
  return {
    entries: { label: t('entries.add'), onPress: () => openNewEntry({ jobId }) },
    notes: { label: t('notes.add'), onPress: () => navigation.navigate('NoteEditor', { jobId }) },
    photos: {
      label: t('photos.add'),
      onPress: () => runGated('photo', () => navigation.navigate('PhotoEditor', { jobId })),
    },
  };
}

interface JobDetailViewProps {
  job: JobDetail;
  tab: JobTab;
  onTabChange: (tab: JobTab) => void;
}

function JobDetailView({ job, tab, onTabChange }: JobDetailViewProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const menuActions = useJobMenuActions(job);
  const mainAction = useMainActions(job.id)[tab];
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
      mainAction={mainAction}
    >
      <PinnedContent>
        <JobHeader job={job} />
        <TabStrip
          tabs={[
            { value: 'entries', label: t('entries.title') },
            { value: 'notes', label: t('common.notes') },
            { value: 'photos', label: t('photos.title') },
          ]}
          value={tab}
          onChange={onTabChange}
        />
      </PinnedContent>
      {tab === 'entries' && <JobEntriesTab job={job} onCreate={mainAction.onPress} />}
      {tab === 'notes' && <JobNotesTab jobId={job.id} onCreate={mainAction.onPress} />}
      {tab === 'photos' && <JobPhotosTab jobId={job.id} onCreate={mainAction.onPress} />}
    </Screen>
  );
}

export function JobDetailScreen({ route: { params }, navigation }: ScreenProps<'JobDetail'>) {
  const { t } = useTranslation();
  const result = useRead(getJobDetail, params.jobId);
  return (
    <ReadView result={result} screenTitle={t('jobs.job')}>
      {(job) => (
        <JobDetailView
          job={job}
          tab={params.tab ?? 'entries'}
          onTabChange={(tab) => navigation.setParams({ tab })}
        />
      )}
    </ReadView>
  );
}
