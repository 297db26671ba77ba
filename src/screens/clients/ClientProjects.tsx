import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRead } from '../../hooks/useRead';
import { listProjects } from '../../ledger/projects/queries';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { PROJECT_STATUSES, type ProjectStatus } from '../../values/enums';
import { ProjectPicker } from '../pickers/ProjectPicker';

const MAX_INLINE_PROJECTS = 4;

function ProjectGroup(filter: { clientId: string; status: ProjectStatus }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const { data: projects = [] } = useRead(listProjects, {
    ...filter,
    offset: 0,
    limit: MAX_INLINE_PROJECTS + 1,
  });
  const openProject = (projectId: string) => navigation.navigate('ProjectDetail', { projectId });
  if (projects.length === 0) return null;

  return (
    <>
      <Text role="heading" variant="labelLarge" tone="muted">
        {t(`projects.group.${filter.status}`)}
      </Text>
      <Card isList>
        {projects.slice(0, MAX_INLINE_PROJECTS).map((project) => (
          <ListRow
            key={project.id}
            icon="folder-outline"
            title={project.name}
            subtitle={t('jobs.count', { count: project.jobCount })}
            onPress={() => openProject(project.id)}
          />
        ))}
        {projects.length > MAX_INLINE_PROJECTS && (
          <Button label={t('common.showAll')} onPress={() => setShowsAll(true)} />
        )}
      </Card>
      {showsAll && (
        <ProjectPicker
          filter={filter}
          onSelect={openProject}
          onDismiss={() => setShowsAll(false)}
        />
      )}
    </>
  );
}

export function ClientProjects({
  clientId,
  projectCount,
}: {
  clientId: string;
  projectCount: number;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openNewProject = () => navigation.navigate('ProjectEditor', { clientId });
  return (
    <View>
      <SectionHeading
        title={t('projects.title')}
        action={{ icon: 'plus', label: t('projects.new'), onPress: openNewProject }}
      />
      <View style={layout.stack}>
        {projectCount === 0 && (
          <Text variant="bodyMedium" tone="muted">
            {t('projects.empty')}
          </Text>
        )}
        {PROJECT_STATUSES.map((status) => (
          <ProjectGroup key={status} clientId={clientId} status={status} />
        ))}
      </View>
    </View>
  );
}
