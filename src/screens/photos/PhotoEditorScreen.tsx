import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLedger } from '../../hooks/contexts';
import { useEditor } from '../../hooks/useEditor';
import { useReadOnce } from '../../hooks/useRead';
import type { ReadContext } from '../../ledger/context';
import { savePhoto } from '../../ledger/photos/commands';
import {
  photoSchema,
  toPhotoForm,
  type ImageValue,
  type PhotoForm,
} from '../../ledger/photos/form';
import { getPhoto } from '../../ledger/photos/queries';
import type { ScreenProps, StackParams } from '../../navigation/routes';
import { EditorScreen } from '../../ui/EditorScreen';
import { DateField } from '../../ui/fields/DateField';
import { TextField } from '../../ui/fields/TextField';
import { ReadView } from '../../ui/ReadView';
import { ImageInput } from './ImageInput';

async function loadPhotoForm(
  context: ReadContext,
  { jobId, photoId }: StackParams['PhotoEditor'],
): Promise<PhotoForm> {
  return toPhotoForm(
    photoId ? await getPhoto(context, photoId) : { jobId, takenAt: context.today },
  );
}

interface PhotoEditorProps {
  title: string;
  photoId?: string;
  initialForm: PhotoForm;
}

function PhotoEditor({ title, photoId, initialForm }: PhotoEditorProps) {
  const { t } = useTranslation();
  const ledger = useLedger();
  const editor = useEditor(photoSchema, initialForm);
  const { control, setValue, trigger, formState } = editor.form;
  const [image, referenceLabel] = useWatch({ control, name: ['image', 'referenceLabel'] });
  const changeImage = (nextImage: ImageValue) =>
    setValue('image', nextImage, { shouldDirty: true });

  // The caption field shows the 'photoIsEmpty' error, which an image or a label resolves too.
  useEffect(() => {
    if (formState.isSubmitted) void trigger('caption');
  }, [image.kind, referenceLabel, formState.isSubmitted, trigger]);

  async function saveForm(form: PhotoForm) {
    await ledger.write(savePhoto, { photoId, form });
    editor.closeEditor();
  }

  return (
    <EditorScreen title={title} editor={editor} onSave={saveForm}>
      <ImageInput label={t('photos.photo')} image={image} onChange={changeImage} />
      <TextField control={control} name="caption" label={t('photos.caption')} />
      <TextField
        control={control}
        name="referenceLabel"
        label={t('photos.referenceLabel')}
        hint={t('photos.referenceLabelHint')}
        autoCorrect={false}
      />
      <DateField control={control} name="takenAt" label={t('common.date')} isOptional />
    </EditorScreen>
  );
}

export function PhotoEditorScreen({ route: { params } }: ScreenProps<'PhotoEditor'>) {
  const { t } = useTranslation();
  const result = useReadOnce(loadPhotoForm, params);
  const title = params.photoId ? t('photos.edit') : t('photos.new');
  return (
    <ReadView result={result} screenTitle={title}>
      {(form) => <PhotoEditor title={title} photoId={params.photoId} initialForm={form} />}
    </ReadView>
  );
}
