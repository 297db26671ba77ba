import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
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
  const cardStyle = [
    styles.card,
    !isList && styles.padded,
    { backgroundColor: colors.surface },
    style,
  ];
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, justifyContent: 'flex-start' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
