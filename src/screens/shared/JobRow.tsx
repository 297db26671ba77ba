import { memo } from 'react';
import { View } from 'react-native';
import { useLocalization, useToday } from '../../hooks/contexts';
import type { JobListItem } from '../../ledger/jobs/list';
import { isJobOverdue } from '../../ledger/jobs/queries';
import { useStackNavigation } from '../../navigation/routes';
import { AmountText } from '../../ui/AmountText';
import { OverdueBadge, StatusBadge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';

export const JobRow = memo(function JobRow({
  job,
  hidesClient,
}: {
  job: JobListItem;
  hidesClient?: boolean;
}) {
  const { formatDay } = useLocalization();
  const navigation = useStackNavigation();
  const today = useToday();
  const scheduledDate = job.startDate ?? job.dueDate;
  return (
    <ListRow
      title={job.title}
      subtitle={!hidesClient && job.clientName}
      trailing={
        <AmountText amount={job.balanceMinor} tone={job.balanceMinor > 0 ? 'owed' : 'muted'} />
      }
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    >
      <View style={layout.wrapRow}>
        <StatusBadge status={job.status} />
        {isJobOverdue(job, today) && <OverdueBadge />}
        {scheduledDate && (
          <Text variant="bodyMedium" tone="muted">
            {formatDay(scheduledDate)}
          </Text>
        )}
      </View>
    </ListRow>
  );
});
