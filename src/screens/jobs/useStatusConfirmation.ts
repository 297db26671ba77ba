import { useLocalization } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import type { Job } from '../../ledger/jobs/queries';
import type { JobStatus } from '../../values/enums';

/**
 * Returns a function that asks what to do when a job with money owed is marked paid. It resolves
 * to null if the user cancels, and asks nothing for any other status change.
 */
export function useStatusConfirmation() {
  const { t, formatMoney } = useLocalization();
  const { askQuestion } = useFeedback();

  return async (job: Job, nextStatus: JobStatus): Promise<{ shouldSettle: boolean } | null> => {
    const isMarkedPaid = nextStatus === 'paid' && job.status !== 'paid';
    if (!isMarkedPaid || job.balanceMinor <= 0) return { shouldSettle: false };

    const amount = formatMoney(job.balanceMinor);
    const choice = await askQuestion({
      title: t('jobs.stillOwed.title', { amount }),
      message: t('jobs.stillOwed.message'),
      choices: [
        { value: 'settle', label: t('jobs.stillOwed.settle', { amount }) },
        { value: 'markOnly', label: t('jobs.stillOwed.markOnly') },
      ],
    });
    return choice === null ? null : { shouldSettle: choice === 'settle' };
  };
}
