import { useMemo } from 'react';
import { useLedger, useLocalization } from '../../hooks/contexts';
import { useEditor } from '../../hooks/useEditor';
import { useReadOnce } from '../../hooks/useRead';
import type { ReadContext } from '../../ledger/context';
import { saveJob } from '../../ledger/jobs/commands';
import { createJobSchema, toJobForm, type JobForm, type JobValues } from '../../ledger/jobs/form';
import { getJob, type Job } from '../../ledger/jobs/queries';
import { getProject } from '../../ledger/projects/queries';
import { useStackNavigation, type ScreenProps, type StackParams } from '../../navigation/routes';
import { EditorScreen } from '../../ui/EditorScreen';
import { ReadView } from '../../ui/ReadView';
import { JobFields } from './JobFields';
import { useStatusConfirmation } from './useStatusConfirmation';

interface JobDraft {
  job: Job | null;
  initialValues: Partial<JobValues>;
}

async function loadJobDraft(
  context: ReadContext,
  params: StackParams['JobEditor'],
): Promise<JobDraft> {
  if (params.jobId) {
    const job = await getJob(context, params.jobId);
    return { job, initialValues: job };
  }
  if (params.sourceJobId) {
    const sourceJob = await getJob(context, params.sourceJobId);
    return {
      job: null,
      initialValues: { ...sourceJob, status: 'open', startDate: null, dueDate: null },
    };
  }
  if (params.projectId) {
    const { clientId } = await getProject(context, params.projectId);
    return { job: null, initialValues: { ...params, clientId } };
  }
  return { job: null, initialValues: params };
}

function JobEditor({
  title,
  job,
  initialValues,
  returnsToEntry,
}: JobDraft & { title: string; returnsToEntry?: boolean }) {
  const { amountFormat } = useLocalization();
  const ledger = useLedger();
  const navigation = useStackNavigation();
  const confirmStatus = useStatusConfirmation();
  const schema = useMemo(() => createJobSchema(amountFormat), [amountFormat]);
  const editor = useEditor(schema, toJobForm(initialValues, amountFormat));
  const { decimalMark } = amountFormat;

  async function createJob(form: JobForm) {
    const jobId = await ledger.write(saveJob, { form, decimalMark });
    editor.closeEditor(() => {
      if (returnsToEntry) navigation.popTo('EntryEditor', { createdJobId: jobId }, { merge: true });
      else navigation.replace('JobDetail', { jobId });
    });
  }

  async function saveForm(form: JobForm) {
    if (job === null) return createJob(form);
    const confirmation = await confirmStatus(job, form.status);
    if (confirmation === null) return;
    await ledger.write(saveJob, { jobId: job.id, form, decimalMark, ...confirmation });
    editor.closeEditor();
  }

  return (
    <EditorScreen title={title} editor={editor} onSave={saveForm}>
      <JobFields form={editor.form} isNewJob={job === null} />
    </EditorScreen>
  );
}

export function JobEditorScreen({ route: { params } }: ScreenProps<'JobEditor'>) {
  const { t } = useLocalization();
  const result = useReadOnce(loadJobDraft, params);
  const title = params.jobId ? t('jobs.edit') : t('jobs.new');
  return (
    <ReadView result={result} screenTitle={title}>
      {(draft) => <JobEditor {...draft} title={title} returnsToEntry={params.returnsToEntry} />}
    </ReadView>
  );
}
