import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import { findJobListItem } from '../../ledger/jobs/choices';
import { findRecordName } from '../../ledger/recordNames';
import { Chip, RemovableChip } from '../../ui/Chip';
import { ClientPicker } from './ClientPicker';
import { JobPicker } from './JobPicker';
import { ProjectPicker } from './ProjectPicker';
import type { PickerProps } from './RecordPicker';

interface FilterChipProps {
  recordId: string | undefined;
  onChange: (recordId: string | undefined) => void;
}

interface RecordFilterChipProps extends FilterChipProps {
  label: string;
  recordName: string | null | undefined;
  children: (pickerProps: PickerProps) => ReactNode;
}

function RecordFilterChip({
  label,
  recordId,
  recordName,
  onChange,
  children,
}: RecordFilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (recordId)
    return <RemovableChip label={recordName ?? label} onRemove={() => onChange(undefined)} />;
  return (
    <>
      <Chip trailingIcon="menu-down" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && children({ onSelect: onChange, onDismiss: () => setIsOpen(false) })}
    </>
  );
}

export function ClientFilterChip(props: FilterChipProps) {
  const { t } = useTranslation();
  const { data: name } = useRead(findRecordName, { kind: 'client', id: props.recordId });
  return (
    <RecordFilterChip {...props} label={t('clients.client')} recordName={name}>
      {(pickerProps) => <ClientPicker {...pickerProps} />}
    </RecordFilterChip>
  );
}

export function ProjectFilterChip({ clientId, ...props }: FilterChipProps & { clientId?: string }) {
  const { t } = useTranslation();
  const { data: name } = useRead(findRecordName, { kind: 'project', id: props.recordId });
  return (
    <RecordFilterChip {...props} label={t('projects.project')} recordName={name}>
      {(pickerProps) => <ProjectPicker {...pickerProps} filter={{ clientId }} />}
    </RecordFilterChip>
  );
}

export function JobFilterChip(props: FilterChipProps) {
  const { t } = useTranslation();
  const { data: job } = useRead(findJobListItem, props.recordId ?? '');
  return (
    <RecordFilterChip {...props} label={t('jobs.job')} recordName={job?.title}>
      {(pickerProps) => <JobPicker {...pickerProps} />}
    </RecordFilterChip>
  );
}
