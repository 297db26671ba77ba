import { StyleSheet, View } from 'react-native';
import { SPACING, useAppTheme } from '../theme';
import { createBarScale } from './scale';

const MIN_BAR_PERCENT = 1;
const TRACK_HEIGHT = 8;

interface HorizontalBarProps {
  value: number;
  /** The values of all the bars that share this bar's scale. */
  domain: readonly number[];
  color: string;
}

/** Hidden from screen readers, so its row must state the value. A negative bar ends at zero. */
export function HorizontalBar({ value, domain, color }: HorizontalBarProps) {
  const { colors } = useAppTheme();
  const { offset, length } = createBarScale(domain, 100, MIN_BAR_PERCENT)(value);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      <View style={{ width: `${offset}%` }} />
      <View style={[styles.bar, { width: `${length}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    marginVertical: SPACING.xs,
  },
  bar: { borderRadius: TRACK_HEIGHT / 2 },
});
