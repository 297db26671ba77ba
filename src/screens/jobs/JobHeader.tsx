import { View } from 'react-native';
import { useLocalization, useToday } from '../../hooks/contexts';
import { joinDetails } from '../../i18n/textDirection';
import { isJobOverdue, type JobDetail } from '../../ledger/jobs/queries';
import { useStackNavigation } from '../../navigation/routes';
import { OverdueBadge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { StatusSwitcher } from './StatusSwitcher';

export function JobHeader({ job }: { job: JobDetail }) {
  const { t, formatDay } = useLocalization();
  const navigation = useStackNavigation();
  const today = useToday();
  const schedule = joinDetails([
    job.startDate && t('jobs.startsOn', { date: formatDay(job.startDate) }),
    job.dueDate && t('jobs.dueOn', { date: formatDay(job.dueDate) }),
  ]);
  return (
    <View style={layout.gutter}>
      <View style={layout.splitRow}>
        <Touchable
          role="link"
          style={layout.shrink}
          onPress={() => navigation.navigate('ClientDetail', { clientId: job.clientId })}
        >
          <Text variant="titleMedium" tone="primary" numberOfLines={2}>
            {job.client.name}
          </Text>
        </Touchable>
        <StatusSwitcher job={job} />
      </View>
      {schedule !== '' && (
        <View style={layout.splitRow}>
          <Text variant="bodyMedium" tone="muted" style={layout.shrink}>
            {schedule}
          </Text>
          {isJobOverdue(job, today) && <OverdueBadge />}
        </View>
      )}
    </View>
  );
}
