import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/contexts';
import type { Dashboard } from '../../ledger/reports/dashboard';
import { useStackNavigation } from '../../navigation/routes';
import { AmountText } from '../../ui/AmountText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { layout, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { OPEN_JOB_STATUSES, type JobStatus } from '../../values/enums';
import { LinkLabel } from './LinkLabel';

export const OpenWorkCard = memo(function OpenWorkCard({
  dashboard: { openWork, statusCounts },
}: {
  dashboard: Dashboard;
}) {
  const { t, formatCount } = useLocalization();
  const navigation = useStackNavigation();
  const openEntries = () =>
    navigation.navigate('Entries', { filter: { isOpenWork: true }, period: { kind: 'all_time' } });
  const openJobs = (statuses: readonly JobStatus[]) =>
    navigation.navigate('FilteredJobs', { filter: { statuses } });

  return (
    <Card label={t('totals.openWork')}>
      <Touchable onPress={openEntries} style={styles.figure}>
        <LinkLabel label={t('totals.openWork')} />
        <AmountText variant="titleLarge" amount={openWork.quoted} />
        <Text variant="bodyMedium" tone="muted">
          {t('dashboard.quotedForJobs', { count: openWork.jobCount })}
        </Text>
      </Touchable>
      <View style={[layout.wrapRow, styles.chips]}>
        {statusCounts
          .filter(({ jobCount }) => jobCount > 0)
          .map(({ status, jobCount }) => (
            <Chip
              key={status}
              label={t('common.labelledValue', {
                label: t(`jobStatus.${status}`),
                value: formatCount(jobCount),
              })}
              onPress={() => openJobs([status])}
            />
          ))}
      </View>
      <Button label={t('dashboard.showOpenJobs')} onPress={() => openJobs(OPEN_JOB_STATUSES)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  figure: { gap: SPACING.xs },
  chips: { rowGap: 0 },
});
