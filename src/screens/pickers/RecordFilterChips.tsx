import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import type { ReadContext } from '../../ledger/context';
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

type RecordKind = 'client' | 'project' | 'job';

interface RecordFilterChipProps extends FilterChipProps {
  kind: RecordKind;
  label: string;
  children: (pickerProps: PickerProps) => ReactNode;
}

/** Returns `id` too, because a read keeps its previous result while the next one loads. */
async function findFilterRecord(
  context: ReadContext,
  { kind, id }: { kind: RecordKind; id: string },
) {
  if (kind !== 'job') return { id, name: await findRecordName(context, { kind, id }) };
  return { id, name: (await findJobListItem(context, id))?.title ?? null };
}

function RecordFilterChip({ kind, label, recordId, onChange, children }: RecordFilterChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { data: record } = useRead(findFilterRecord, { kind, id: recordId ?? '' });
  const isRecordDeleted = record?.name === null && record.id === recordId;
  useEffect(() => {
    if (isRecordDeleted) onChange(undefined);
  }, [isRecordDeleted, onChange]);

  if (recordId)
    return <RemovableChip label={record?.name ?? label} onRemove={() => onChange(undefined)} />;
  return (
    <>
      <Chip trailingIcon="menu-down" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && children({ onSelect: onChange, onDismiss: () => setIsOpen(false) })}
    </>
  );
}

export function ClientFilterChip(props: FilterChipProps) {
  const { t } = useTranslation();
  return (
    <RecordFilterChip {...props} kind="client" label={t('clients.client')}>
      {(pickerProps) => <ClientPicker {...pickerProps} />}
    </RecordFilterChip>
  );
}

export function ProjectFilterChip({ clientId, ...props }: FilterChipProps & { clientId?: string }) {
  const { t } = useTranslation();
  return (
    <RecordFilterChip {...props} kind="project" label={t('projects.project')}>
      {(pickerProps) => <ProjectPicker {...pickerProps} filter={{ clientId }} />}
    </RecordFilterChip>
  );
}

export function JobFilterChip(props: FilterChipProps) {
  const { t } = useTranslation();
  return (
    <RecordFilterChip {...props} kind="job" label={t('jobs.job')}>
      {(pickerProps) => <JobPicker {...pickerProps} />}
    </RecordFilterChip>
  );
}
