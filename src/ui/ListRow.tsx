import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, type IconName } from './AppIcon';
import { useHasLargeFont } from './fontScale';
import { Text } from './Text';
import { layout, SPACING, useAppTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'ref' | 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  /** Shown at the end of the title line. */
  trailing?: ReactNode;
  /** Hints at what a press opens. With a large font, the text gets its space instead. */
  trailingIcon?: 'menu-down' | 'chevron-right';
  isDestructive?: boolean;
  onPress?: () => void;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  trailingIcon,
  isDestructive,
  onPress,
  children,
  ...props
}: ListRowProps) {
  const { colors } = useAppTheme();
  const hasLargeFont = useHasLargeFont();
  const content = (
    <>
      {icon && <AppIcon name={icon} color={isDestructive ? colors.error : colors.primary} />}
      <View style={styles.body}>
        <View style={layout.splitRow}>
          <Text
            variant="titleMedium"
            tone={isDestructive ? 'error' : 'normal'}
            style={[styles.title, !hasLargeFont && styles.titleColumn]}
          >
            {title}
          </Text>
          {trailing}
        </View>
        {subtitle ? (
          <Text variant="bodyMedium" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailingIcon && !hasLargeFont && (
        <AppIcon name={trailingIcon} color={colors.onSurfaceVariant} />
      )}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1, gap: 2 },
  title: { flexGrow: 1, flexShrink: 1 },
  titleColumn: { flexBasis: '50%', minWidth: '50%' },
});
