import { useTranslation } from 'react-i18next';
import { usePagedRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { joinDetails } from '../../i18n/textDirection';
import { saveProject } from '../../ledger/projects/commands';
import { toProjectForm } from '../../ledger/projects/form';
import { listProjects, type ProjectFilter } from '../../ledger/projects/queries';
import { ListRow } from '../../ui/ListRow';
import { ChoiceList, RecordPicker, type ChoicesProps, type PickerProps } from './RecordPicker';

function ProjectChoices({
  filter,
  searchText,
  canCreate,
  onSelect,
}: ChoicesProps & { filter: ProjectFilter }) {
  const { t } = useTranslation();
  const result = usePagedRead(listProjects, { ...filter, search: searchText });
  const createProject = useWrite(saveProject, onSelect);
  const { clientId } = filter;
  return (
    <ChoiceList
      result={result}
      searchText={searchText}
      onCreate={
        canCreate
          ? (name) => void createProject({ form: toProjectForm({ clientId, name }) })
          : undefined
      }
      renderRow={(project) => (
        <ListRow
          title={project.name}
          subtitle={joinDetails([
            !clientId && project.clientName,
            project.status === 'closed' && t('projects.status.closed'),
          ])}
          onPress={() => onSelect(project.id)}
        />
      )}
    />
  );
}

export function ProjectPicker({ filter, ...props }: PickerProps & { filter: ProjectFilter }) {
  const { t } = useTranslation();
  return (
    <RecordPicker {...props} title={t('projects.project')}>
      {(choicesProps) => <ProjectChoices {...choicesProps} filter={filter} />}
    </RecordPicker>
  );
}
