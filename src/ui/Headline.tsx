import { View } from 'react-native';
import type { Minor } from '../values/money';
import { HeadlineAmount } from './AmountText';
import { Text, type TextProps } from './Text';

interface HeadlineProps extends Pick<TextProps, 'tone'> {
  label: string;
  amount: Minor;
  caption?: string;
}

/** A card's main figure and its label, read as one item by screen readers. */
export function Headline({ label, caption, ...amountProps }: HeadlineProps) {
  return (
    <View accessible>
      <Text variant="labelLarge" tone="muted">
        {label}
      </Text>
      <HeadlineAmount {...amountProps} />
      {caption !== undefined && (
        <Text variant="bodyMedium" tone="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}
