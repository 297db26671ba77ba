import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACING } from './theme';

/** Chips that wrap onto more lines, so that an active filter is never off screen. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={[layout.gutter, styles.group]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
