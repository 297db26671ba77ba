import { useState } from 'react';
import { useLocalization } from '../hooks/contexts';
import { usePeriodRange } from '../hooks/usePeriodRange';
import { describePeriod } from '../i18n/periodText';
import type { Period } from '../values/period';
import { Chip } from './Chip';
import { PeriodDialog, type PeriodLock } from './dialogs/PeriodDialog';
import { RangeDialog } from './dialogs/RangeDialog';

interface PeriodSelectorProps {
  period: Period;
  onChange: (period: Period) => void;
  lock?: PeriodLock;
}

export function PeriodSelector({ period, onChange, lock }: PeriodSelectorProps) {
  const localization = useLocalization();
  const range = usePeriodRange(period);
  const [openDialog, setOpenDialog] = useState<'period' | 'range' | null>(null);
  const periodText = describePeriod(localization, period);
  const closeDialog = () => setOpenDialog(null);

  function selectKind(kind: Period['kind']) {
    if (kind === 'custom') setOpenDialog('range');
    else onChange({ kind });
  }

  return (
    <>
      <Chip
        trailingIcon="menu-down"
        isSelected={period.kind !== 'all_time'}
        label={periodText}
        aria-label={localization.t('common.labelledValue', {
          label: localization.t('period.title'),
          value: periodText,
        })}
        onPress={() => setOpenDialog('period')}
      />
      {openDialog === 'period' && (
        <PeriodDialog
          kind={period.kind}
          lock={lock}
          onSelect={selectKind}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'range' && (
        <RangeDialog
          initialRange={range}
          onSelect={(selectedRange) => onChange({ kind: 'custom', ...selectedRange })}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
