import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { JobDetail } from '../../ledger/jobs/queries';
import { useStackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { layout, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ContactRow } from '../shared/ContactRow';

const COLLAPSED_LINE_COUNT = 2;

function JobDescription({ description }: { description: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      style={[layout.gutter, styles.description]}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text variant="bodyMedium" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {description}
      </Text>
    </Touchable>
  );
}

export function JobDetailsCard({ job }: { job: JobDetail }) {
  const navigation = useStackNavigation();
  const { project, siteAddress, description } = job;
  if (!project && !siteAddress && !description) return null;

  return (
    <Card isList>
      {project && (
        <ListRow
          icon="folder-outline"
          title={project.name}
          onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
        />
      )}
      <ContactRow kind="address" value={siteAddress} />
      {description !== null && <JobDescription description={description} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { paddingVertical: SPACING.sm },
});
