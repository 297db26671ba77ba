import { useEffect, useMemo } from 'react';
import { useLedger, useLocalization } from '../../../hooks/contexts';
import { useDelete } from '../../../hooks/useDelete';
import { useEditor } from '../../../hooks/useEditor';
import { useFeedback } from '../../../hooks/useFeedback';
import { useGate } from '../../../hooks/useGate';
import { useReadOnce } from '../../../hooks/useRead';
import type { ReadContext } from '../../../ledger/context';
import { deleteEntry, saveEntry } from '../../../ledger/entries/commands';
import { createEntrySchema, toEntryForm, type EntryForm } from '../../../ledger/entries/form';
import { getEntry } from '../../../ledger/entries/queries';
import { getLastCostType } from '../../../ledger/entries/suggestions';
import { listRecentJobs } from '../../../ledger/jobs/choices';
import type { ScreenProps, StackParams } from '../../../navigation/routes';
import { EditorScreen } from '../../../ui/EditorScreen';
import { ReadView } from '../../../ui/ReadView';
import { EntryFields } from './EntryFields';

async function loadEntryDraft(
  context: ReadContext,
  { entryId, jobId, type, amountMinor }: StackParams['EntryEditor'],
) {
  if (entryId) return getEntry(context, entryId);
  return {
    jobId: jobId ?? (await listRecentJobs(context))[0]?.id,
    type: type ?? (await getLastCostType(context)),
    amountMinor,
    date: context.today,
  };
}

interface EntryEditorProps extends Pick<StackParams['EntryEditor'], 'entryId' | 'createdJobId'> {
  title: string;
  initialForm: EntryForm;
}

function EntryEditor({ title, entryId, createdJobId, initialForm }: EntryEditorProps) {
  const { t, amountFormat, formatMoney } = useLocalization();
  const ledger = useLedger();
  const { showMessage } = useFeedback();
  const runGated = useGate();
  const confirmAndDelete = useDelete(deleteEntry);
  const schema = useMemo(() => createEntrySchema(amountFormat), [amountFormat]);
  const editor = useEditor(schema, initialForm);
  const { setValue } = editor.form;

  useEffect(() => {
    if (createdJobId) setValue('jobId', createdJobId, { shouldValidate: true });
  }, [createdJobId, setValue]);

  async function writeEntry(form: EntryForm) {
    await ledger.write(saveEntry, { entryId, form, decimalMark: amountFormat.decimalMark });
    const { values } = schema.parse(form);
    showMessage(
      t('entries.saved', {
        type: t(`entryType.${values.type}`),
        amount: formatMoney(values.amountMinor),
      }),
    );
    return values;
  }

  async function saveAndClose(form: EntryForm) {
    await writeEntry(form);
    editor.closeEditor();
  }

  async function saveAndReset(form: EntryForm) {
    const { jobId, type, date } = await writeEntry(form);
    editor.form.reset(toEntryForm({ jobId, type, date }, amountFormat), { keepFieldsRef: true });
    runGated('entry', () => editor.form.setFocus('amount'));
  }

  async function requestDeletion(existingEntryId: string) {
    if (await confirmAndDelete(existingEntryId, { title: t('entries.deleteTitle') }))
      editor.closeEditor();
  }

  return (
    <EditorScreen
      title={title}
      editor={editor}
      onSave={saveAndClose}
      actions={
        entryId
          ? [
              {
                icon: 'delete-outline',
                label: t('entries.delete'),
                onPress: () => void requestDeletion(entryId),
              },
            ]
          : []
      }
      secondaryAction={
        entryId
          ? undefined
          : {
              label: t('entries.saveAndAddAnother'),
              onPress: () => editor.submitForm(saveAndReset),
            }
      }
    >
      <EntryFields form={editor.form} isNewEntry={entryId === undefined} />
    </EditorScreen>
  );
}

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>) {
  const { t, amountFormat } = useLocalization();
  const { createdJobId, ...draftParams } = route.params;
  const result = useReadOnce(loadEntryDraft, draftParams);
  const title = draftParams.entryId ? t('entries.edit') : t('entries.new');
  return (
    <ReadView result={result} screenTitle={title}>
      {(draft) => (
        <EntryEditor
          title={title}
          entryId={draftParams.entryId}
          createdJobId={createdJobId}
          initialForm={toEntryForm(draft, amountFormat)}
        />
      )}
    </ReadView>
  );
}
