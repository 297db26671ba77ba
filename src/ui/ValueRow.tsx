import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Minor } from '../values/money';
import { AmountText } from './AmountText';
import { Text } from './Text';
import { layout } from './theme';

/** A label and its value, read as one item by screen readers. */
export function ValueRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible style={[layout.splitRow, styles.row]}>
      <Text tone="muted" style={[layout.grow, layout.shrink]}>
        {label}
      </Text>
      {children}
    </View>
  );
}

export function AmountRow({ label, amount }: { label: string; amount: Minor }) {
  return (
    <ValueRow label={label}>
      <AmountText amount={amount} />
    </ValueRow>
  );
}

const styles = StyleSheet.create({
  // A value that wraps to its own line stays aligned with the others.
  row: { justifyContent: 'flex-end' },
});
