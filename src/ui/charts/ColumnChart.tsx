import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../Text';
import { layout, MIN_TARGET_SIZE, RADIUS, SPACING, useAppTheme } from '../theme';
import { Touchable } from '../Touchable';
import { Bar, type BarFill } from './Bar';
import { createBarScale, type BarScale } from './scale';

const PLOT_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const LEGEND_BAR_HEIGHT = 14;
/** The width of a card on the narrowest supported screen. */
const MIN_CHART_WIDTH = 288;

export interface ChartColumn {
  id: string;
  label: string;
  /** A second line under the label. */
  caption?: string;
  /** States the column's values for screen readers. */
  accessibleName: string;
  bars: { fill: BarFill; value: number }[];
  isSelected: boolean;
  onPress: () => void;
}

interface ColumnProps {
  column: ChartColumn;
  scale: BarScale;
  widthPercent: number;
}

function Column({ column, scale, widthPercent }: ColumnProps) {
  const { colors } = useAppTheme();
  const { isSelected } = column;
  return (
    <Touchable
      aria-label={column.accessibleName}
      onPress={column.onPress}
      style={[
        styles.column,
        { width: `${widthPercent}%` },
        isSelected && { backgroundColor: colors.secondaryContainer },
      ]}
    >
      <View style={styles.plot}>
        <View
          style={[
            styles.baseline,
            { bottom: scale(0).offset - 1, backgroundColor: colors.outlineVariant },
          ]}
        />
        {column.bars.map(({ fill, value }) => {
          const { offset, length } = scale(value);
          return <Bar key={fill} fill={fill} height={length} style={{ marginBottom: offset }} />;
        })}
      </View>
      <Text
        variant="labelMedium"
        tone={isSelected ? 'normal' : 'muted'}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {column.label}
      </Text>
      {column.caption !== undefined && (
        <Text variant="labelSmall" tone="muted" style={styles.label}>
          {column.caption}
        </Text>
      )}
    </Touchable>
  );
}

/** Grouped bars on one scale. The columns wrap into equal rows, so that each is a full-size target. */
export function ColumnChart({ columns }: { columns: ChartColumn[] }) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(MIN_CHART_WIDTH);
  const maxRowLength = Math.max(Math.floor(width / (MIN_TARGET_SIZE * Math.max(fontScale, 1))), 1);
  const rowLength = Math.ceil(columns.length / Math.ceil(columns.length / maxRowLength));
  // Rounded down, so that a rounding error in layout cannot wrap the last column of a row.
  const widthPercent = Math.floor(10_000 / rowLength) / 100;

  const values = columns.flatMap((column) => column.bars.map((bar) => bar.value));
  const scale = createBarScale(values, PLOT_HEIGHT, MIN_BAR_HEIGHT);
  return (
    <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {columns.map((column) => (
        <Column key={column.id} column={column} scale={scale} widthPercent={widthPercent} />
      ))}
    </View>
  );
}

export function ChartLegend({ items }: { items: { fill: BarFill; label: string }[] }) {
  return (
    <View aria-hidden style={[layout.wrapRow, styles.legend]}>
      {items.map(({ fill, label }) => (
        <View key={fill} style={[layout.row, layout.shrink]}>
          <Bar fill={fill} height={LEGEND_BAR_HEIGHT} />
          <Text variant="bodySmall" tone="muted" style={layout.shrink}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: '96%',
    minWidth: MIN_CHART_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
  },
  column: { justifyContent: 'flex-start', paddingVertical: SPACING.xs, borderRadius: RADIUS.badge },
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    marginBottom: SPACING.xs,
  },
  baseline: { position: 'absolute', start: 0, end: 0, height: 1 },
  label: { textAlign: 'center' },
  selectedLabel: { fontWeight: '700' },
  legend: { columnGap: SPACING.lg, rowGap: SPACING.xs },
});
