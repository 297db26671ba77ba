import { useTranslation } from 'react-i18next';
import { useLocalization } from '../../hooks/contexts';
import { useCreateActions } from '../../hooks/useCreateActions';
import { useDelete } from '../../hooks/useDelete';
import { useRead } from '../../hooks/useRead';
import { deleteProject } from '../../ledger/projects/commands';
import { getProjectDetail, type ProjectDetail } from '../../ledger/projects/queries';
import { useStackNavigation, type ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { JobsByStatusList } from '../shared/JobsByStatusList';
import { TotalsCard } from '../shared/TotalsCard';

function ProjectDetailView({ project }: { project: ProjectDetail }) {
  const { t, isolateText } = useLocalization();
  const navigation = useStackNavigation();
  const { openNewJob } = useCreateActions();
  const confirmAndDelete = useDelete(deleteProject);
  const { id: projectId, clientId } = project;
  const createJob = () => openNewJob({ clientId, projectId });

  async function requestDeletion() {
    const isDeleted = await confirmAndDelete(projectId, {
      title: t('common.deleteNamed', { name: isolateText(project.name) }),
      message: project.jobCount > 0 ? t('projects.deleteKeepsJobs') : undefined,
    });
    if (isDeleted) navigation.goBack();
  }

  return (
    <Screen
      title={project.name}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('projects.edit'),
          onPress: () => navigation.navigate('ProjectEditor', { projectId }),
        },
        {
          icon: 'delete-outline',
          label: t('projects.delete'),
          onPress: () => void requestDeletion(),
        },
      ]}
      mainAction={{ label: t('jobs.new'), onPress: createJob }}
    >
      <JobsByStatusList filter={{ projectId }} onCreateJob={createJob}>
        <TotalsCard totals={project.totals} balances={project.balances} />
        <Card isList>
          <ListRow
            icon="account-outline"
            title={project.clientName}
            onPress={() => navigation.navigate('ClientDetail', { clientId })}
          />
          <ListRow icon="folder-outline" title={t(`projects.status.${project.status}`)} />
          {project.notes && (
            <ListRow icon="note-text-outline" title={t('common.notes')} subtitle={project.notes} />
          )}
        </Card>
      </JobsByStatusList>
    </Screen>
  );
}

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const { t } = useTranslation();
  const result = useRead(getProjectDetail, route.params.projectId);
  return (
    <ReadView result={result} screenTitle={t('projects.project')}>
      {(project) => <ProjectDetailView project={project} />}
    </ReadView>
  );
}
