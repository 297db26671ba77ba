import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobFilter } from '../../ledger/jobs/list';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { Dialog } from '../../ui/dialogs/Dialog';
import { CheckboxRow } from '../../ui/fields/CheckboxField';
import { joinDetails } from '../../ui/ListRow';
import { PeriodSelector } from '../../ui/PeriodSelector';
import { toggleMember } from '../../values/collections';
import { JOB_STATUSES, type JobStatus } from '../../values/enums';
import type { Period } from '../../values/period';
import { ClientFilterChip, ProjectFilterChip } from '../pickers/RecordFilterChips';

export type JobFilterState = Omit<JobFilter, 'range'> & { period: Period };

interface StatusFilterChipProps {
  statuses: readonly JobStatus[];
  onChange: (statuses: JobStatus[]) => void;
}

function StatusFilterChip({ statuses, onChange }: StatusFilterChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label =
    joinDetails(statuses.map((status) => t(`jobStatus.${status}`))) || t('common.status');
  return (
    <>
      <Chip
        trailingIcon="menu-down"
        label={label}
        isSelected={statuses.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('common.status')}
          dismissLabel={t('common.done')}
          onDismiss={() => setIsOpen(false)}
        >
          {JOB_STATUSES.map((status) => (
            <CheckboxRow
              key={status}
              label={t(`jobStatus.${status}`)}
              isChecked={statuses.includes(status)}
              onChange={() => onChange(toggleMember(statuses, status))}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

interface JobFilterBarProps {
  filter: JobFilterState;
  onChange: (filter: JobFilterState) => void;
}

export function JobFilterBar({ filter, onChange }: JobFilterBarProps) {
  const { t } = useTranslation();
  const updateFilter = (changes: Partial<JobFilterState>) => onChange({ ...filter, ...changes });
  return (
    <ChipGroup>
      <StatusFilterChip
        statuses={filter.statuses ?? []}
        onChange={(statuses) => updateFilter({ statuses })}
      />
      <ClientFilterChip
        recordId={filter.clientId}
        onChange={(clientId) => updateFilter({ clientId, projectId: undefined })}
      />
      <ProjectFilterChip
        clientId={filter.clientId}
        recordId={filter.projectId}
        onChange={(projectId) => updateFilter({ projectId })}
      />
      <PeriodSelector period={filter.period} onChange={(period) => updateFilter({ period })} />
      <Chip
        role="checkbox"
        label={t('jobs.moneyOwed')}
        isSelected={filter.hasMoneyOwed}
        onPress={() => updateFilter({ hasMoneyOwed: !filter.hasMoneyOwed })}
      />
      <Chip
        role="checkbox"
        label={t('jobs.overdue')}
        isSelected={filter.isOverdue}
        onPress={() => updateFilter({ isOverdue: !filter.isOverdue })}
      />
    </ChipGroup>
  );
}
