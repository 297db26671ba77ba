import { useTranslation } from 'react-i18next';
import { useLedger } from '../../hooks/contexts';
import { useEditor } from '../../hooks/useEditor';
import { useReadOnce } from '../../hooks/useRead';
import { saveClient } from '../../ledger/clients/commands';
import { clientSchema, toClientForm, type ClientForm } from '../../ledger/clients/form';
import { getClient } from '../../ledger/clients/queries';
import type { ReadContext } from '../../ledger/context';
import type { ScreenProps } from '../../navigation/routes';
import { EditorScreen } from '../../ui/EditorScreen';
import { MoreFields } from '../../ui/fields/MoreFields';
import { TextField } from '../../ui/fields/TextField';
import { ReadView } from '../../ui/ReadView';

async function loadClientForm(context: ReadContext, clientId: string | undefined) {
  return toClientForm(clientId ? await getClient(context, clientId) : {});
}

interface ClientEditorProps {
  title: string;
  clientId: string | undefined;
  initialForm: ClientForm;
}

function ClientEditor({ title, clientId, initialForm }: ClientEditorProps) {
  const { t } = useTranslation();
  const ledger = useLedger();
  const editor = useEditor(clientSchema, initialForm);
  const { control } = editor.form;

  async function saveForm(form: ClientForm) {
    await ledger.write(saveClient, { clientId, form });
    editor.closeEditor();
  }

  return (
    <EditorScreen title={title} editor={editor} onSave={saveForm}>
      <TextField
        control={control}
        name="name"
        label={t('clients.name')}
        autoCapitalize="words"
        autoFocus
      />
      <TextField control={control} name="phone" label={t('clients.phone')} inputMode="tel" />
      <TextField
        control={control}
        name="email"
        label={t('clients.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="company"
        label={t('clients.company')}
        autoCapitalize="words"
      />
      <MoreFields hasValue={Boolean(initialForm.address || initialForm.notes)}>
        <TextField control={control} name="address" label={t('clients.address')} multiline />
        <TextField control={control} name="notes" label={t('common.notes')} multiline />
      </MoreFields>
    </EditorScreen>
  );
}

export function ClientEditorScreen({ route }: ScreenProps<'ClientEditor'>) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const result = useReadOnce(loadClientForm, clientId);
  const title = clientId ? t('clients.edit') : t('clients.new');
  return (
    <ReadView result={result} screenTitle={title}>
      {(form) => <ClientEditor title={title} clientId={clientId} initialForm={form} />}
    </ReadView>
  );
}
