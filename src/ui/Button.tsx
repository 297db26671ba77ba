import { StyleSheet } from 'react-native';
import { AppIcon, type IconName } from './AppIcon';
import { Text } from './Text';
import { layout, MIN_TARGET_SIZE, SPACING, useAppTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface Action {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ButtonProps
  extends Action, Pick<TouchableProps, 'style' | 'disabled' | 'aria-label' | 'aria-expanded'> {
  mode?: 'filled' | 'tonal' | 'text';
}

/** Paper's Button truncates its label to one line; this one wraps, for long languages and large text. */
export function Button({
  label,
  icon,
  isDestructive,
  mode = 'text',
  style,
  ...props
}: ButtonProps) {
  const { colors } = useAppTheme();
  const accentColor = isDestructive ? colors.error : colors.primary;
  const { backgroundColor, color } = {
    filled: {
      backgroundColor: accentColor,
      color: isDestructive ? colors.onError : colors.onPrimary,
    },
    tonal: { backgroundColor: colors.secondaryContainer, color: colors.onSecondaryContainer },
    text: { backgroundColor: 'transparent', color: accentColor },
  }[mode];

  return (
    <Touchable
      {...props}
      style={[
        layout.row,
        styles.button,
        mode === 'text' && styles.textButton,
        { backgroundColor },
        style,
      ]}
    >
      {icon && <AppIcon name={icon} size={20} color={color} />}
      <Text variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  color?: string;
}

export function IconButton({ label, icon, color, onPress }: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.iconButton}>
      <AppIcon name={icon} color={color ?? colors.onSurfaceVariant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: MIN_TARGET_SIZE / 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    maxWidth: '100%',
  },
  textButton: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { alignItems: 'center', borderRadius: MIN_TARGET_SIZE / 2 },
});
