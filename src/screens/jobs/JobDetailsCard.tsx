import { useLocalization } from '../../hooks/contexts';
import type { JobDetail } from '../../ledger/jobs/queries';
import { useStackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { joinDetails, ListRow } from '../../ui/ListRow';
import { ContactRow } from '../shared/ContactRow';

export function JobDetailsCard({ job }: { job: JobDetail }) {
  const { t, formatDay } = useLocalization();
  const navigation = useStackNavigation();
  const { project, startDate, dueDate, siteAddress, description } = job;
  const schedule = joinDetails([
    startDate && t('jobs.startsOn', { date: formatDay(startDate) }),
    dueDate && t('jobs.dueOn', { date: formatDay(dueDate) }),
  ]);
  if (!project && !schedule && !siteAddress && !description) return null;

  return (
    <Card isList>
      {schedule !== '' && <ListRow icon="calendar-outline" title={schedule} />}
      {project && (
        <ListRow
          icon="folder-outline"
          title={project.name}
          onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
        />
      )}
      <ContactRow kind="address" value={siteAddress} />
      {description && (
        <ListRow icon="text" title={t('common.description')} subtitle={description} />
      )}
    </Card>
  );
}
