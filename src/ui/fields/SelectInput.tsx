import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from '../AppIcon';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { layout, RADIUS, SPACING, useAppTheme } from '../theme';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface SelectInputProps extends FieldFrameProps {
  valueText: string | null;
  icon?: IconName;
  onPress: () => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

/** A field whose value is chosen in a dialog. */
export function SelectInput({
  valueText,
  icon = 'menu-down',
  onPress,
  onClear,
  ...frameProps
}: SelectInputProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { label, error } = frameProps;
  const displayedText = valueText ?? t(onClear ? 'common.none' : 'common.choose');
  const canClear = onClear !== undefined && valueText !== null;
  return (
    <FieldFrame {...frameProps}>
      <View
        style={[
          styles.outline,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : colors.outline },
        ]}
      >
        <Touchable
          aria-label={t('common.labelledValue', { label, value: displayedText })}
          onPress={onPress}
          style={[layout.row, styles.button]}
        >
          <Text tone={valueText === null ? 'muted' : 'normal'} style={layout.fill}>
            {displayedText}
          </Text>
          {!canClear && <AppIcon name={icon} color={colors.onSurfaceVariant} />}
        </Touchable>
        {canClear && (
          <IconButton icon="close" label={t('common.clearField', { label })} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: {
    // The height of Paper's TextInput.
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  button: {
    flex: 1,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
