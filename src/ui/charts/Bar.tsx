import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../theme';

/** The fills differ in pattern as well as in colour. */
export type BarFill = 'solid' | 'striped' | 'outlined';

const STRIPE_INTERVAL = 5;
const STRIPE_HEIGHT = 1.5;

interface BarProps {
  fill: BarFill;
  height: number;
  style?: StyleProp<ViewStyle>;
}

export function Bar({ fill, height, style }: BarProps) {
  const { colors } = useAppTheme();
  const fillStyle = {
    solid: { backgroundColor: colors.primary },
    striped: { backgroundColor: colors.outline },
    outlined: [
      styles.outlined,
      { backgroundColor: colors.tertiaryContainer, borderColor: colors.tertiary },
    ],
  }[fill];
  const stripeCount = fill === 'striped' ? Math.floor(height / STRIPE_INTERVAL) : 0;
  return (
    <View style={[styles.bar, height > 0 && fillStyle, { height }, style]}>
      {Array.from({ length: stripeCount }, (_, index) => (
        <View key={index} style={[styles.stripe, { backgroundColor: colors.surface }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: 10, borderRadius: 2, justifyContent: 'space-evenly' },
  outlined: { borderWidth: 1.5 },
  stripe: { height: STRIPE_HEIGHT },
});
