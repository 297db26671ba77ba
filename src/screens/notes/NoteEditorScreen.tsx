import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLedger } from '../../hooks/contexts';
import { useDelete } from '../../hooks/useDelete';
import { useEditor } from '../../hooks/useEditor';
import { useReadOnce } from '../../hooks/useRead';
import type { ReadContext } from '../../ledger/context';
import { deleteNote, saveNote } from '../../ledger/notes/commands';
import { noteSchema, type NoteForm } from '../../ledger/notes/form';
import { getNote } from '../../ledger/notes/queries';
import type { ScreenProps, StackParams } from '../../navigation/routes';
import { EditorScreen } from '../../ui/EditorScreen';
import { TextField } from '../../ui/fields/TextField';
import { ReadView } from '../../ui/ReadView';

async function loadNoteForm(
  context: ReadContext,
  { jobId, noteId }: StackParams['NoteEditor'],
): Promise<NoteForm> {
  return { jobId, body: noteId ? (await getNote(context, noteId)).body : '' };
}

interface NoteEditorProps {
  title: string;
  noteId?: string;
  initialForm: NoteForm;
}

function NoteEditor({ title, noteId, initialForm }: NoteEditorProps) {
  const { t } = useTranslation();
  const ledger = useLedger();
  const confirmAndDelete = useDelete(deleteNote);
  const editor = useEditor(noteSchema, initialForm);

  async function saveForm(form: NoteForm) {
    await ledger.write(saveNote, { noteId, form });
    editor.closeEditor();
  }

  async function requestDeletion() {
    if (noteId && (await confirmAndDelete(noteId, { title: t('notes.deleteTitle') }))) {
      editor.closeEditor();
    }
  }

  const deleteAction = {
    icon: 'delete-outline',
    label: t('notes.delete'),
    onPress: () => void requestDeletion(),
  } as const;

  return (
    <EditorScreen
      title={title}
      editor={editor}
      onSave={saveForm}
      actions={noteId ? [deleteAction] : []}
    >
      <TextField
        control={editor.form.control}
        name="body"
        label={t('notes.note')}
        autoFocus
        multiline
        style={styles.body}
      />
    </EditorScreen>
  );
}

export function NoteEditorScreen({ route: { params } }: ScreenProps<'NoteEditor'>) {
  const { t } = useTranslation();
  const result = useReadOnce(loadNoteForm, params);
  const title = params.noteId ? t('notes.edit') : t('notes.new');
  return (
    <ReadView result={result} screenTitle={title}>
      {(form) => <NoteEditor title={title} noteId={params.noteId} initialForm={form} />}
    </ReadView>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 180 },
});
