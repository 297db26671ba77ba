import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { layout, SPACING, useAppTheme } from '../theme';
import { Overlay } from './Overlay';
import { useInitialFocus } from './useInitialFocus';

function ignoreDismissal(): void {}

function BusyMessage({ label }: { label: string }) {
  const { colors } = useAppTheme();
  return (
    <View {...useInitialFocus()} style={[layout.row, styles.content]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="titleLarge" style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

/** Blocks input during a step that cannot be cancelled. */
export function BusyOverlay({ label }: { label: string }) {
  return (
    <Overlay label={label} ignoresBackdropPress onDismiss={ignoreDismissal}>
      <BusyMessage label={label} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.xl, gap: SPACING.lg },
});
