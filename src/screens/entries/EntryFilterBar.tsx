import { useTranslation } from 'react-i18next';
import type { EntryFilter } from '../../ledger/entries/filter';
import { RemovableChip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { MultiSelectChip } from '../../ui/MultiSelectChip';
import { PeriodSelector } from '../../ui/PeriodSelector';
import { ENTRY_TYPES } from '../../values/enums';
import type { Period } from '../../values/period';
import { ClientFilterChip, JobFilterChip, ProjectFilterChip } from '../pickers/RecordFilterChips';

interface EntryFilterBarProps {
  filter: EntryFilter;
  period: Period;
  onFilterChange: (filter: EntryFilter) => void;
  onPeriodChange: (period: Period) => void;
}

export function EntryFilterBar({
  filter,
  period,
  onFilterChange,
  onPeriodChange,
}: EntryFilterBarProps) {
  const { t } = useTranslation();
  const { category } = filter;
  const updateFilter = (changes: EntryFilter) => onFilterChange({ ...filter, ...changes });
  return (
    <ChipGroup>
      <PeriodSelector period={period} onChange={onPeriodChange} />
      <MultiSelectChip
        title={t('entries.type')}
        options={ENTRY_TYPES.map((value) => ({ value, label: t(`entryType.${value}`) }))}
        values={filter.types ?? []}
        onChange={(types) => updateFilter({ types })}
      />
      {filter.isOpenWork && (
        <RemovableChip
          label={t('totals.openWork')}
          onRemove={() => updateFilter({ isOpenWork: false })}
        />
      )}
      {category !== undefined && (
        <RemovableChip
          label={category ?? t('entries.noCategory')}
          onRemove={() => updateFilter({ category: undefined })}
        />
      )}
      <ClientFilterChip
        recordId={filter.clientId}
        onChange={(clientId) => updateFilter({ clientId, jobId: undefined })}
      />
      {filter.projectId !== undefined && (
        <ProjectFilterChip
          recordId={filter.projectId}
          onChange={(projectId) => updateFilter({ projectId })}
        />
      )}
      <JobFilterChip
        recordId={filter.jobId}
        onChange={(jobId) => updateFilter({ jobId, clientId: undefined })}
      />
    </ChipGroup>
  );
}
