import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLocalization } from '../hooks/contexts';
import type { Minor } from '../values/money';
import { Text, type TextProps } from './Text';
import { SPACING, useAppTheme } from './theme';

/** An upper estimate of an amount's average character width, as a fraction of its font size. */
export const CHARACTER_WIDTH_RATIO = 0.6;
/** The screen's gutters and a card's padding. */
const HORIZONTAL_SPACING = 4 * SPACING.lg;
const HEADLINE_VARIANTS = ['displaySmall', 'headlineMedium'] as const;

interface AmountTextProps extends TextProps {
  amount: Minor;
}

/** Also returns the largest font size at which the text fits on one line of a card. */
function useAmountText(amount: Minor) {
  const text = useLocalization().formatMoney(amount);
  const lineWidth = useWindowDimensions().width - HORIZONTAL_SPACING;
  const visibleLength = text.replace(/\p{Cf}/gu, '').length;
  return { text, maxFontSize: lineWidth / (visibleLength * CHARACTER_WIDTH_RATIO) };
}

/** Grows with the system font only while it fits, because a split amount is easily misread. */
export function AmountText({ amount, variant = 'titleMedium', style, ...props }: AmountTextProps) {
  const { text, maxFontSize } = useAmountText(amount);
  const { fontSize } = useAppTheme().fonts[variant];
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={Math.max(maxFontSize / fontSize, 1)}
      {...props}
      style={[styles.amount, style]}
    >
      {text}
    </Text>
  );
}

/** The main figure of a screen, in the largest size that fits its length. */
export function HeadlineAmount(props: Omit<AmountTextProps, 'variant'>) {
  const { fonts } = useAppTheme();
  const { maxFontSize } = useAmountText(props.amount);
  const variant = HEADLINE_VARIANTS.find((name) => fonts[name].fontSize <= maxFontSize);
  return <AmountText {...props} variant={variant ?? 'titleLarge'} />;
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], fontWeight: '600', flexShrink: 1 },
});
