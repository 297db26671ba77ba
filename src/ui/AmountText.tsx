import { StyleSheet } from 'react-native';
import { useLocalization } from '../hooks/contexts';
import type { Minor } from '../values/money';
import { Text, type TextProps } from './Text';

interface AmountTextProps extends TextProps {
  amount: Minor;
}

export function AmountText({ amount, variant = 'titleMedium', style, ...props }: AmountTextProps) {
  const { formatMoney } = useLocalization();
  return (
    <Text variant={variant} {...props} style={[styles.amount, style]}>
      {formatMoney(amount)}
    </Text>
  );
}

function getHeadlineVariant(characterCount: number): TextProps['variant'] {
  if (characterCount <= 12) return 'displaySmall';
  return characterCount <= 16 ? 'headlineMedium' : 'titleLarge';
}

/** The main figure of a screen, in the largest size that fits its length. */
export function HeadlineAmount(props: Omit<AmountTextProps, 'variant'>) {
  const { formatMoney } = useLocalization();
  return <AmountText {...props} variant={getHeadlineVariant(formatMoney(props.amount).length)} />;
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], fontWeight: '600', flexShrink: 1 },
});
