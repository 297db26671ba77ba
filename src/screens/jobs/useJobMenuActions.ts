import { useLocalization } from '../../hooks/contexts';
import { useCreateActions } from '../../hooks/useCreateActions';
import { useDelete } from '../../hooks/useDelete';
import { deleteJob } from '../../ledger/jobs/deleteJob';
import type { JobDetail } from '../../ledger/jobs/queries';
import { useStackNavigation } from '../../navigation/routes';
import type { Action } from '../../ui/Button';

export function useJobMenuActions(job: JobDetail): Action[] {
  const { t, isolateText } = useLocalization();
  const navigation = useStackNavigation();
  const { openNewJob } = useCreateActions();
  const confirmAndDelete = useDelete(deleteJob);
  const jobId = job.id;

  async function requestDeletion() {
    const isDeleted = await confirmAndDelete(jobId, {
      title: t('common.deleteNamed', { name: isolateText(job.title) }),
      message: t('jobs.deleteMessage', {
        entries: t('entries.count', { count: job.entryCount }),
        notes: t('jobs.noteCount', { count: job.noteCount }),
        photos: t('jobs.photoCount', { count: job.photoCount }),
      }),
    });
    if (isDeleted) navigation.goBack();
  }

  return [
    {
      icon: 'share-variant-outline',
      label: t('common.shareSummary'),
      onPress: () => navigation.navigate('JobSummary', { jobId }),
    },
    {
      icon: 'send-outline',
      label: t('common.sendStatement'),
      onPress: () => navigation.navigate('Statement', { jobId }),
    },
    {
      icon: 'content-copy',
      label: t('jobs.duplicate'),
      onPress: () => openNewJob({ sourceJobId: jobId }),
    },
    {
      icon: 'delete-outline',
      label: t('jobs.delete'),
      isDestructive: true,
      onPress: () => void requestDeletion(),
    },
  ];
}
