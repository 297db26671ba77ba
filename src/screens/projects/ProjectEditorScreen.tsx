import { useTranslation } from 'react-i18next';
import { useLedger } from '../../hooks/contexts';
import { useEditor } from '../../hooks/useEditor';
import { useFeedback } from '../../hooks/useFeedback';
import { useReadOnce } from '../../hooks/useRead';
import type { ReadContext } from '../../ledger/context';
import { saveProject } from '../../ledger/projects/commands';
import { projectSchema, toProjectForm, type ProjectForm } from '../../ledger/projects/form';
import { getProjectDetail, type ProjectDetail } from '../../ledger/projects/queries';
import type { ScreenProps } from '../../navigation/routes';
import { EditorScreen } from '../../ui/EditorScreen';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { TextField } from '../../ui/fields/TextField';
import { ReadView } from '../../ui/ReadView';
import { PROJECT_STATUSES } from '../../values/enums';
import { ClientField } from '../pickers/ClientField';

async function loadProject(context: ReadContext, projectId: string | undefined) {
  return projectId ? await getProjectDetail(context, projectId) : null;
}

interface ProjectEditorProps {
  title: string;
  project: ProjectDetail | null;
  initialClientId: string | undefined;
}

function ProjectEditor({ title, project, initialClientId }: ProjectEditorProps) {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { askConfirmation } = useFeedback();
  const editor = useEditor(projectSchema, toProjectForm(project ?? { clientId: initialClientId }));
  const { control } = editor.form;
  const statusOptions = PROJECT_STATUSES.map((value) => ({
    value,
    label: t(`projects.status.${value}`),
  }));

  async function saveForm(form: ProjectForm) {
    if (project && project.jobCount > 0 && project.clientId !== form.clientId) {
      const isConfirmed = await askConfirmation({
        title: t('projects.moveTitle'),
        message: t('projects.moveMessage', { count: project.jobCount }),
        confirmLabel: t('projects.move'),
      });
      if (!isConfirmed) return;
    }
    await ledger.write(saveProject, { projectId: project?.id, form });
    editor.closeEditor();
  }

  return (
    <EditorScreen title={title} editor={editor} onSave={saveForm}>
      <TextField control={control} name="name" label={t('projects.name')} autoFocus />
      <ClientField control={control} name="clientId" label={t('clients.client')} />
      <ChoiceField
        control={control}
        name="status"
        label={t('common.status')}
        options={statusOptions}
      />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
    </EditorScreen>
  );
}

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>) {
  const { t } = useTranslation();
  const { projectId, clientId } = route.params;
  const result = useReadOnce(loadProject, projectId);
  const title = projectId ? t('projects.edit') : t('projects.new');
  return (
    <ReadView result={result} screenTitle={title}>
      {(project) => <ProjectEditor title={title} project={project} initialClientId={clientId} />}
    </ReadView>
  );
}
