import { useState } from 'react';
import { useLocalization } from '../../../hooks/contexts';
import { useCreateActions } from '../../../hooks/useCreateActions';
import { useRead } from '../../../hooks/useRead';
import { joinDetails } from '../../../i18n/textDirection';
import type { EntryForm } from '../../../ledger/entries/form';
import { findJobListItem, listRecentJobs } from '../../../ledger/jobs/choices';
import type { JobListItem } from '../../../ledger/jobs/list';
import { Chip, ChipBar } from '../../../ui/Chip';
import { SelectInput } from '../../../ui/fields/SelectInput';
import { useField } from '../../../ui/fields/useField';
import { JobPicker } from '../../pickers/JobPicker';
import type { EntryFieldProps } from './EntryFields';

export function JobField({ form: { control } }: EntryFieldProps) {
  const { t, formatDay } = useLocalization();
  const { openNewJob } = useCreateActions();
  const { value: jobId, setValue, error } = useField<EntryForm, string>({ control, name: 'jobId' });
  const { data: selectedJob } = useRead(findJobListItem, jobId);
  const { data: recentJobs = [] } = useRead(listRecentJobs, undefined);
  const [isOpen, setIsOpen] = useState(false);
  const otherRecentJobs = recentJobs.filter((job) => job.id !== jobId);

  /** Adds the status and start date if a recent job has the same title and client. */
  function describeJob({ id, title, clientName, status, startDate }: JobListItem): string {
    const isAmbiguous = recentJobs.some(
      (job) => job.id !== id && job.title === title && job.clientName === clientName,
    );
    const details = isAmbiguous
      ? [t(`jobStatus.${status}`), startDate && formatDay(startDate)]
      : [];
    return joinDetails([title, clientName, ...details]);
  }

  function createJob(title: string) {
    setIsOpen(false);
    openNewJob({ title, returnsToEntry: true });
  }

  return (
    <>
      <SelectInput
        label={t('jobs.job')}
        error={error}
        valueText={selectedJob ? describeJob(selectedJob) : null}
        onPress={() => setIsOpen(true)}
      />
      {otherRecentJobs.length > 0 && (
        <ChipBar isInForm>
          {otherRecentJobs.map((job) => (
            <Chip key={job.id} label={describeJob(job)} onPress={() => setValue(job.id)} />
          ))}
        </ChipBar>
      )}
      {isOpen && (
        <JobPicker onSelect={setValue} onCreate={createJob} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
