import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Minor } from '../values/money';
import { AmountText } from './AmountText';
import { Text } from './Text';
import { layout } from './theme';

/** A label and its value, read as one item by screen readers. */
export function ValueRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible style={layout.splitRow}>
      <Text tone="muted" style={layout.shrink}>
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
