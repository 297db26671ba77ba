import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useLocalization } from '../../hooks/contexts';
import { useRead } from '../../hooks/useRead';
import { listRecordUsage, type Usage } from '../../ledger/plan/rules';
import { ReadView } from '../../ui/ReadView';
import { Text } from '../../ui/Text';
import { layout, RADIUS, SPACING } from '../../ui/theme';
import { ValueRow } from '../../ui/ValueRow';

function UsageRow({ kind, recordCount, limit }: Usage) {
  const { t, formatCount } = useLocalization();
  return (
    <View style={styles.row}>
      <ValueRow label={t(`plan.records.${kind}`)}>
        <Text>
          {limit === null
            ? formatCount(recordCount)
            : t('plan.usage', { used: recordCount, limit })}
        </Text>
      </ValueRow>
      {limit !== null && (
        <View aria-hidden>
          <ProgressBar animatedValue={Math.min(recordCount / limit, 1)} style={styles.bar} />
        </View>
      )}
    </View>
  );
}

export function RecordUsage() {
  const result = useRead(listRecordUsage, undefined);
  return (
    <View style={[layout.gutter, styles.list]}>
      <ReadView result={result}>
        {(usages) => usages.map((usage) => <UsageRow key={usage.kind} {...usage} />)}
      </ReadView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingBottom: SPACING.md },
  row: { gap: SPACING.xs },
  bar: { borderRadius: RADIUS.badge },
});
