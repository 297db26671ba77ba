import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/contexts';
import type { DayRange } from '../../values/period';
import { DateInput } from '../fields/DateField';
import { layout, SPACING } from '../theme';
import { Dialog } from './Dialog';

interface RangeDialogProps {
  initialRange: DayRange;
  onSelect: (range: DayRange) => void;
  onDismiss: () => void;
}

export function RangeDialog({ initialRange, onSelect, onDismiss }: RangeDialogProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [to, setTo] = useState(initialRange.to ?? today);
  const [from, setFrom] = useState(initialRange.from ?? to);
  const isValid = from <= to;

  function applyRange() {
    if (!isValid) return;
    onDismiss();
    onSelect({ from, to });
  }

  return (
    <Dialog
      title={t('period.custom')}
      actions={[{ label: t('common.apply'), onPress: applyRange }]}
      onDismiss={onDismiss}
    >
      <View style={[layout.gutter, layout.stack, styles.fields]}>
        <DateInput label={t('period.from')} day={from} onSelect={setFrom} />
        <DateInput
          label={t('period.to')}
          day={to}
          onSelect={setTo}
          error={isValid ? undefined : t('validation.endBeforeStart')}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: SPACING.md },
});
