import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/contexts';
import { RECORD_KINDS, type RecordCounts } from '../../ledger/backup/recordCounts';
import { Card } from '../../ui/Card';
import { useHasLargeFont } from '../../ui/fontScale';
import { Text, type TextProps } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { ValueRow } from '../../ui/ValueRow';

function Cell(props: TextProps) {
  return <Text {...props} style={styles.cell} />;
}

function ComparisonRows(props: { backupCounts: RecordCounts; deviceCounts: RecordCounts }) {
  const { t } = useTranslation();
  const { formatCount } = useLocalization();
  const rows = RECORD_KINDS.map((kind) => ({
    kind: t(`backupCounts.${kind}`),
    backupCount: formatCount(props.backupCounts[kind]),
    deviceCount: formatCount(props.deviceCounts[kind]),
  }));
  const hasLargeFont = useHasLargeFont();
  if (hasLargeFont) {
    return rows.map((row) => <Text key={row.kind}>{t('backupCounts.comparison', row)}</Text>);
  }
  return (
    <>
      <View aria-hidden style={layout.row}>
        <View style={styles.kindCell} />
        <Cell variant="labelMedium">{t('backupCounts.inBackup')}</Cell>
        <Cell variant="labelMedium" tone="muted">
          {t('backupCounts.onDevice')}
        </Cell>
      </View>
      {rows.map((row) => (
        <View
          key={row.kind}
          accessible
          role="group"
          aria-label={t('backupCounts.comparison', row)}
          style={layout.row}
        >
          <Text variant="bodyMedium" tone="muted" style={styles.kindCell}>
            {row.kind}
          </Text>
          <Cell>{row.backupCount}</Cell>
          <Cell tone="muted">{row.deviceCount}</Cell>
        </View>
      ))}
    </>
  );
}

interface CountsCardProps {
  title: string;
  counts: RecordCounts;
  /** Shown beside `counts`, which are then labelled as the backup's. */
  deviceCounts?: RecordCounts;
}

export function CountsCard({ title, counts, deviceCounts }: CountsCardProps) {
  const { t } = useTranslation();
  const { formatCount } = useLocalization();
  return (
    <Card label={title}>
      <Text role="heading" variant="titleMedium">
        {title}
      </Text>
      {deviceCounts ? (
        <ComparisonRows backupCounts={counts} deviceCounts={deviceCounts} />
      ) : (
        RECORD_KINDS.map((kind) => (
          <ValueRow key={kind} label={t(`backupCounts.${kind}`)}>
            <Text>{formatCount(counts[kind])}</Text>
          </ValueRow>
        ))
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  kindCell: { flex: 1.3 },
  cell: { flex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
