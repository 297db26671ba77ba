import { useEffect, useMemo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useLedger, useLocalization } from '../../../hooks/contexts';
import { useDelete } from '../../../hooks/useDelete';
import { useEditor } from '../../../hooks/useEditor';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRead } from '../../../hooks/useRead';
import { joinDetails } from '../../../i18n/textDirection';
import { deleteEntry, saveEntry } from '../../../ledger/entries/commands';
import type { EntryDraft } from '../../../ledger/entries/draft';
import {
  createEntrySchema,
  toEntryForm,
  type EntryForm,
  type EntryValues,
} from '../../../ledger/entries/form';
import { findJobListItem } from '../../../ledger/jobs/choices';
import { toImageValue } from '../../../ledger/photos/form';
import { EditorScreen } from '../../../ui/EditorScreen';
import { negateMinor } from '../../../values/money';
import { EntryFields } from './EntryFields';

interface EntryEditorProps {
  title: string;
  draft: EntryDraft;
  /** The job last created from the job picker. The form selects it when this changes. */
  createdJobId?: string;
  /** Whether "Save and add another" opened this form. */
  followsSavedEntry: boolean;
  onAddAnother: (savedValues: EntryValues) => void;
}

export function EntryEditor({
  title,
  draft,
  createdJobId,
  followsSavedEntry,
  onAddAnother,
}: EntryEditorProps) {
  const { storedEntry, initialValues, receiptFileName } = draft;
  const { t, amountFormat, formatMoney } = useLocalization();
  const ledger = useLedger();
  const { showMessage } = useFeedback();
  const confirmAndDelete = useDelete(deleteEntry);
  const schema = useMemo(
    () => createEntrySchema(amountFormat, storedEntry),
    [amountFormat, storedEntry],
  );
  const editor = useEditor<EntryForm>(schema, {
    ...toEntryForm(initialValues, amountFormat),
    receipt: toImageValue(receiptFileName),
  });
  const { control, getValues, setValue, setFocus } = editor.form;
  const [type, jobId] = useWatch({ control, name: ['type', 'jobId'] });
  const { data: job } = useRead(findJobListItem, jobId);

  const initialCreatedJobId = useRef(createdJobId);
  useEffect(() => {
    if (createdJobId && createdJobId !== initialCreatedJobId.current) {
      setValue('jobId', createdJobId, { shouldDirty: true, shouldValidate: true });
    }
  }, [createdJobId, setValue]);

  async function writeEntry(form: EntryForm): Promise<EntryValues> {
    const { decimalMark } = amountFormat;
    await ledger.write(saveEntry, { entryId: storedEntry?.id, form, decimalMark });
    const { values } = schema.parse(form);
    const amount = formatMoney(
      values.isRefund ? negateMinor(values.amountMinor) : values.amountMinor,
    );
    showMessage(t('entries.saved', { type: t(`entryType.${values.type}`), amount }));
    return values;
  }

  async function saveAndClose(form: EntryForm) {
    await writeEntry(form);
    editor.closeEditor();
  }

  function isBlankNextEntry(): boolean {
    return followsSavedEntry && getValues('amount') === '' && !editor.form.formState.isDirty;
  }

  /** On a blank next entry, "Not saved" would suggest that the previous entry was lost. */
  function submitOrClose(save: (form: EntryForm) => Promise<void>) {
    if (isBlankNextEntry()) editor.closeEditor();
    else editor.submitForm(save);
  }

  function saveAndAddAnother() {
    // The second tap of a double tap reaches the next form, which is still blank.
    if (isBlankNextEntry()) return setFocus('amount');
    editor.submitForm(async (form) => {
      const savedValues = await writeEntry(form);
      editor.closeEditor(() => onAddAnother(savedValues));
    });
  }

  async function requestDeletion() {
    const prompt = {
      title: t('entries.deleteTitle'),
      message: receiptFileName ? t('entries.deleteKeepsReceipt') : undefined,
    };
    if (storedEntry && (await confirmAndDelete(storedEntry.id, prompt))) editor.closeEditor();
  }

  const deleteAction = {
    icon: 'delete-outline',
    label: t('entries.delete'),
    onPress: () => void requestDeletion(),
  } as const;
  const addAnotherAction = { label: t('entries.saveAndAddAnother'), onPress: saveAndAddAnother };

  return (
    <EditorScreen
      title={title}
      // On a small phone the keyboard covers the job field.
      subtitle={joinDetails([t(`entryType.${type}`), job?.title, job?.clientName])}
      editor={{ ...editor, submitForm: submitOrClose }}
      onSave={saveAndClose}
      actions={storedEntry ? [deleteAction] : []}
      secondaryAction={storedEntry ? undefined : addAnotherAction}
    >
      <EntryFields form={editor.form} draft={draft} />
    </EditorScreen>
  );
}
