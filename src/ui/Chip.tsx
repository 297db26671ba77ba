import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from './AppIcon';
import { Text } from './Text';
import { layout, RADIUS, SPACING, useAppTheme } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  'aria-label'?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  trailingIcon?: 'menu-down' | 'close';
  onPress: () => void;
}

/** A Material chip inside a full-size touch target; Paper's Chip is 32 dp high. */
export function Chip({
  label,
  role = 'button',
  isSelected = false,
  trailingIcon,
  ...props
}: ChipProps) {
  const { colors } = useAppTheme();
  const color = isSelected ? colors.onPrimaryContainer : colors.onSurface;
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
    >
      <View style={[styles.chip, colorStyle]}>
        {isSelected && !trailingIcon && <AppIcon name="check" size={18} color={color} />}
        <Text variant="labelLarge" style={[layout.shrink, { color }]}>
          {label}
        </Text>
        {trailingIcon && <AppIcon name={trailingIcon} size={20} color={color} />}
      </View>
    </Touchable>
  );
}

/** An active filter. Pressing it removes the filter. */
export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <Chip
      isSelected
      trailingIcon="close"
      label={label}
      aria-label={t('common.removeFilter', { name: label })}
      onPress={onRemove}
    />
  );
}

/** A single line of chips that scrolls sideways. */
export function ChipBar({ isInForm, children }: { isInForm?: boolean; children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, isInForm && styles.formBar]}
      contentContainerStyle={[layout.row, layout.gutter]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, paddingVertical: SPACING.xs },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  formBar: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.sm },
  bar: { flexGrow: 0, flexShrink: 0 },
});
