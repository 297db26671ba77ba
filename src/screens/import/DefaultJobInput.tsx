import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import { joinDetails } from '../../i18n/textDirection';
import { findJobListItem } from '../../ledger/jobs/choices';
import { SelectInput } from '../../ui/fields/SelectInput';
import { JobPicker } from '../pickers/JobPicker';

interface DefaultJobInputProps {
  jobId: string | undefined;
  onChange: (jobId: string | undefined) => void;
}

export function DefaultJobInput({ jobId = '', onChange }: DefaultJobInputProps) {
  const { t } = useTranslation();
  const { data: job } = useRead(findJobListItem, jobId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectInput
        label={t('importing.defaultJob')}
        hint={
          job ? undefined : t('importing.defaultJobHint', { name: t('importing.fallbackName') })
        }
        valueText={job ? joinDetails([job.title, job.clientName]) : null}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      {isOpen && <JobPicker onSelect={onChange} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
