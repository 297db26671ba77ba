import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../ui/AppIcon';
import { Text } from '../../ui/Text';
import { layout, SPACING, useAppTheme } from '../../ui/theme';

/** The label of a pressable figure. Its chevron shows that the figure opens another screen. */
export function LinkLabel({ label }: { label: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Text variant="labelLarge" tone="muted" style={[layout.grow, layout.shrink]}>
        {label}
      </Text>
      <AppIcon name="chevron-right" size={20} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the empty space within the chevron's glyph.
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.xs },
});
