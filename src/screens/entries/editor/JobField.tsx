import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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

function describeJob(job: JobListItem): string {
  return joinDetails([job.title, job.clientName]);
}

export function JobField({ form: { control } }: EntryFieldProps) {
  const { t } = useTranslation();
  const { openNewJob } = useCreateActions();
  const { value: jobId, setValue, error } = useField<EntryForm, string>({ control, name: 'jobId' });
  const { data: selectedJob } = useRead(findJobListItem, jobId);
  const { data: recentJobs = [] } = useRead(listRecentJobs, undefined);
  const [isOpen, setIsOpen] = useState(false);
  const otherRecentJobs = recentJobs.filter((job) => job.id !== jobId);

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
