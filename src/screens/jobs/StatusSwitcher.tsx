import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGate } from '../../hooks/useGate';
import { useWrite } from '../../hooks/useWrite';
import { setJobStatus } from '../../ledger/jobs/commands';
import type { Job } from '../../ledger/jobs/queries';
import { Chip } from '../../ui/Chip';
import { OptionDialog } from '../../ui/dialogs/OptionDialog';
import { JOB_STATUSES, type JobStatus } from '../../values/enums';
import { useStatusConfirmation } from './useStatusConfirmation';

export function StatusSwitcher({ job }: { job: Job }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const confirmStatus = useStatusConfirmation();
  const writeStatus = useWrite(setJobStatus);
  const runGated = useGate();
  const statusName = t(`jobStatus.${job.status}`);
  const options = JOB_STATUSES.map((value) => ({ value, label: t(`jobStatus.${value}`) }));

  async function changeStatus(status: JobStatus) {
    const confirmation = await confirmStatus(job, status);
    if (confirmation === null) return;
    const saveStatus = () => void writeStatus({ jobId: job.id, status, ...confirmation });
    if (confirmation.shouldSettle) runGated('entry', saveStatus);
    else saveStatus();
  }

  return (
    <>
      <Chip
        isSelected
        trailingIcon="menu-down"
        label={statusName}
        aria-label={t('common.labelledValue', { label: t('common.status'), value: statusName })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={t('common.status')}
          options={options}
          value={job.status}
          onSelect={(status) => void changeStatus(status)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
