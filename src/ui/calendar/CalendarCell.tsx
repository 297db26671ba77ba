import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../Text';
import { MAX_PINNED_FONT_SCALE, SPACING, useAppTheme } from '../theme';
import { Touchable } from '../Touchable';

const MARKER_SIZE = 44;

interface CalendarCellProps {
  label: string;
  accessibleName: string;
  isSelected: boolean;
  /** Whether the cell contains today. */
  isCurrent: boolean;
  style: StyleProp<ViewStyle>;
  markerStyle?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function CalendarCell({
  label,
  accessibleName,
  isSelected,
  isCurrent,
  markerStyle,
  ...props
}: CalendarCellProps) {
  const { colors } = useAppTheme();
  const colorStyle = {
    borderColor: isSelected || isCurrent ? colors.primary : 'transparent',
    backgroundColor: isSelected ? colors.primary : 'transparent',
  };
  return (
    <Touchable {...props} role="radio" aria-label={accessibleName} aria-checked={isSelected}>
      <View style={[styles.marker, colorStyle, markerStyle]}>
        <Text
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={[styles.label, isSelected && { color: colors.onPrimary }]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: MARKER_SIZE / 2,
  },
  label: { textAlign: 'center' },
});
