import { View } from 'react-native';
import { useLocalization } from '../../hooks/contexts';
import type { Localization } from '../../i18n/localization';
import { joinDetails } from '../../i18n/textDirection';
import type { MarginRow } from '../../ledger/reports/marginRow';
import { AmountText } from '../../ui/AmountText';
import { HorizontalBar } from '../../ui/charts/HorizontalBar';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { layout, useAppTheme } from '../../ui/theme';

const MARGIN_OPERANDS = ['income', 'costs'] as const;
type MarginOperand = (typeof MARGIN_OPERANDS)[number];

interface MarginRowProps {
  row: MarginRow;
  onPress: () => void;
}

function describeOperand({ t, formatMoney }: Localization, row: MarginRow, operand: MarginOperand) {
  return t('common.labelledValue', {
    label: t(`totals.${operand}`),
    value: formatMoney(row[operand]),
  });
}

function DetailLine({ text, percentText }: { text: string; percentText?: string }) {
  return (
    <View style={layout.row}>
      <Text variant="bodyMedium" tone="muted" style={layout.fill}>
        {text}
      </Text>
      {percentText !== undefined && <Text variant="bodyMedium">{percentText}</Text>}
    </View>
  );
}

/** The row of a job or a client. */
export function RecordMarginRow({ row, onPress }: MarginRowProps) {
  const localization = useLocalization();
  const operandsText = joinDetails(
    MARGIN_OPERANDS.map((operand) => describeOperand(localization, row, operand)),
  );
  return (
    <ListRow title={row.name} trailing={<AmountText amount={row.margin} />} onPress={onPress}>
      <DetailLine
        text={row.clientName ?? operandsText}
        percentText={localization.formatPercent(row.marginPermille)}
      />
      {row.clientName !== undefined && <DetailLine text={operandsText} />}
    </ListRow>
  );
}

/** The bars show magnitudes, on the scale of `largestRow`. */
export function CategoryMarginRow({
  row,
  largestRow,
  onPress,
}: MarginRowProps & { largestRow: MarginRow }) {
  const localization = useLocalization();
  const { t, formatPercent } = localization;
  const { colors } = useAppTheme();
  const domain = MARGIN_OPERANDS.map((operand) => Math.abs(largestRow[operand]));
  return (
    <ListRow
      title={row.name ?? t('entries.noCategory')}
      trailing={<AmountText amount={row.margin} />}
      onPress={onPress}
    >
      {MARGIN_OPERANDS.filter((operand) => row[operand] !== 0).map((operand) => (
        <View key={operand}>
          <DetailLine
            text={describeOperand(localization, row, operand)}
            percentText={operand === 'income' ? formatPercent(row.marginPermille) : undefined}
          />
          <HorizontalBar
            value={Math.abs(row[operand])}
            domain={domain}
            color={operand === 'income' ? colors.primary : colors.outline}
          />
        </View>
      ))}
    </ListRow>
  );
}
