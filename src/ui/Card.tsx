import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { RADIUS, SPACING, useAppTheme } from './theme';
import { Touchable } from './Touchable';

interface CardProps {
  /** The accessible name of the card. */
  label?: string;
  /** Removes the padding, for a card of ListRows. */
  isList?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ label, isList, onPress, style, children }: CardProps) {
  const { colors } = useAppTheme();
  const surfaceStyle = [styles.surface, { backgroundColor: colors.surface }];
  const contentStyle = [isList ? styles.listContent : styles.paddedContent, style];
  // Paper's pressable card has no accessibility role.
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={[surfaceStyle, contentStyle]}>
      {children}
    </Touchable>
  ) : (
    <PaperCard mode="contained" style={surfaceStyle}>
      <PaperCard.Content role={label ? 'group' : undefined} aria-label={label} style={contentStyle}>
        {children}
      </PaperCard.Content>
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADIUS.card },
  listContent: { paddingHorizontal: 0, paddingVertical: 0 },
  paddedContent: { padding: SPACING.lg, gap: SPACING.sm, justifyContent: 'flex-start' },
});
