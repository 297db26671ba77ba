import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Overlay } from '../../ui/dialogs/Overlay';
import { Text } from '../../ui/Text';
import { layout, SPACING, useAppTheme } from '../../ui/theme';

function ignoreDismissal(): void {}

/** Blocks input during a step that cannot be cancelled. */
export function BusyOverlay({ label }: { label: string }) {
  const { colors } = useAppTheme();
  return (
    <Overlay label={label} ignoresBackdropPress onDismiss={ignoreDismissal}>
      <View style={[layout.row, styles.content]}>
        <ActivityIndicator aria-label={label} color={colors.primary} />
        <Text variant="titleLarge" style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.xl, gap: SPACING.lg },
});
