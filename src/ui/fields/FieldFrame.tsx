import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';
import { SPACING } from '../theme';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

interface FieldLayoutProps extends FieldFrameProps {
  /** Exposes the label to screen readers. A single control has it in its own name instead. */
  isGroup?: boolean;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, isGroup, children }: FieldLayoutProps) {
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      <Text aria-hidden={!isGroup} variant="labelLarge" tone={error ? 'error' : 'muted'}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="bodyMedium" tone="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="bodyMedium" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
});
