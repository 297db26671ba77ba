import { useTranslation } from 'react-i18next';
import { useLedger, useSettings } from '../../hooks/contexts';
import { useEditor } from '../../hooks/useEditor';
import { saveBusinessDetails } from '../../ledger/settings/commands';
import {
  businessDetailsSchema,
  toBusinessDetailsForm,
  type BusinessDetailsForm,
} from '../../ledger/settings/form';
import { EditorScreen } from '../../ui/EditorScreen';
import { TextField } from '../../ui/fields/TextField';
import { Text } from '../../ui/Text';

export function BusinessDetailsScreen() {
  const { t } = useTranslation();
  const ledger = useLedger();
  const editor = useEditor(businessDetailsSchema, toBusinessDetailsForm(useSettings()));
  const { control } = editor.form;

  async function saveForm(form: BusinessDetailsForm) {
    await ledger.write(saveBusinessDetails, form);
    editor.closeEditor();
  }

  return (
    <EditorScreen title={t('businessDetails.title')} editor={editor} onSave={saveForm}>
      <Text tone="muted">{t('businessDetails.purpose')}</Text>
      <TextField
        control={control}
        name="businessName"
        label={t('businessDetails.name')}
        autoCapitalize="words"
        autoFocus
      />
      <TextField
        control={control}
        name="businessContact"
        label={t('businessDetails.contact')}
        hint={t('businessDetails.contactHint')}
        multiline
      />
      <TextField
        control={control}
        name="paymentDetails"
        label={t('businessDetails.payment')}
        hint={t('businessDetails.paymentHint')}
        autoCorrect={false}
        multiline
      />
    </EditorScreen>
  );
}
