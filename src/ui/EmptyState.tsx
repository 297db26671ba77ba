import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppIcon, type IconName } from './AppIcon';
import { Button, type Action } from './Button';
import { Text } from './Text';
import { SPACING, useAppTheme } from './theme';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  /** Announces `message` to screen readers. */
  isError?: boolean;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, message, isError, action, children }: EmptyStateProps) {
  const { colors } = useAppTheme();
  useAnnouncement(isError ? message : null);
  return (
    <View style={styles.container}>
      <AppIcon name={icon} size={40} color={colors.primary} />
      <Text
        role={isError ? 'alert' : undefined}
        aria-live={isError ? 'assertive' : undefined}
        tone="muted"
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button mode="tonal" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  message: { textAlign: 'center' },
});
