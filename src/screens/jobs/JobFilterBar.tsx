import { useTranslation } from 'react-i18next';
import type { JobFilter } from '../../ledger/jobs/list';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { MultiSelectChip } from '../../ui/MultiSelectChip';
import { PeriodSelector } from '../../ui/PeriodSelector';
import { JOB_STATUSES } from '../../values/enums';
import type { Period } from '../../values/period';
import { ClientFilterChip, ProjectFilterChip } from '../pickers/RecordFilterChips';

export type JobFilterState = Omit<JobFilter, 'range'> & { period: Period };

interface JobFilterBarProps {
  filter: JobFilterState;
  onChange: (filter: JobFilterState) => void;
}

export function JobFilterBar({ filter, onChange }: JobFilterBarProps) {
  const { t } = useTranslation();
  const updateFilter = (changes: Partial<JobFilterState>) => onChange({ ...filter, ...changes });
  return (
    <ChipGroup>
      <MultiSelectChip
        title={t('common.status')}
        options={JOB_STATUSES.map((value) => ({ value, label: t(`jobStatus.${value}`) }))}
        values={filter.statuses ?? []}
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
