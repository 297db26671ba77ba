import { useLocalization, useSettings, useToday } from '../../hooks/contexts';
import { describeRange } from '../../i18n/periodText';
import { PERIOD_PRESETS, resolvePeriod, type Period } from '../../values/period';
import { LockBadge } from '../Badge';
import { OptionDialog } from './OptionDialog';

type PeriodKind = Period['kind'];

export interface PeriodLock {
  isLocked: (kind: PeriodKind) => boolean;
  /** Called instead of selecting a locked period. `proceed` completes the selection. */
  onLockedSelect: (proceed: () => void) => void;
}

interface PeriodDialogProps {
  kind: PeriodKind;
  lock?: PeriodLock;
  onSelect: (kind: PeriodKind) => void;
  onDismiss: () => void;
}

const PERIOD_KINDS: PeriodKind[] = [...PERIOD_PRESETS, 'custom'];

export function PeriodDialog({ kind: selectedKind, lock, onSelect, onDismiss }: PeriodDialogProps) {
  const localization = useLocalization();
  const today = useToday();
  const { financialYearStart } = useSettings();

  const options = PERIOD_KINDS.map((kind) => ({
    value: kind,
    label: localization.t(`period.${kind}`),
    description:
      kind === 'custom' || kind === 'all_time'
        ? undefined
        : describeRange(localization, resolvePeriod({ kind }, today, financialYearStart)),
    trailing: lock?.isLocked(kind) && <LockBadge />,
  }));

  function selectKind(kind: PeriodKind) {
    if (lock?.isLocked(kind)) lock.onLockedSelect(() => onSelect(kind));
    else onSelect(kind);
  }

  return (
    <OptionDialog
      title={localization.t('period.title')}
      options={options}
      value={selectedKind}
      onSelect={selectKind}
      onDismiss={onDismiss}
    />
  );
}
