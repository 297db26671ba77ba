import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { describeError } from '../i18n/errorText';
import { FREE_LIMITS, type LimitedRecord } from '../ledger/plan/rules';
import { useStackNavigation } from '../navigation/routes';
import { isRefusal } from '../values/refusal';
import { useFeedback } from './useFeedback';

export interface Editor<Form extends FieldValues> {
  form: UseFormReturn<Form, unknown, Form>;
  /** The translated reason why the last save failed. */
  saveError: string | null;
  /** Validates, then calls `save` with the field values. Ignored while a save is in flight. */
  submitForm: (save: (values: Form) => Promise<void>) => void;
  /** Leaves the screen without the unsaved-changes prompt. `navigate` defaults to going back. */
  closeEditor: (navigate?: () => void) => void;
}

function findReachedLimit(error: unknown): LimitedRecord | undefined {
  const kinds = Object.keys(FREE_LIMITS) as LimitedRecord[];
  return kinds.find((kind) => isRefusal(error, `${kind}LimitReached`));
}

/** Form state for an editor screen, with double-submit and unsaved-changes guards. */
export function useEditor<Form extends FieldValues>(
  schema: ZodType<unknown, Form>,
  initialValues: Form,
): Editor<Form> {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { askConfirmation } = useFeedback();
  const [writeError, setWriteError] = useState<string | null>(null);
  const isSaving = useRef(false);
  const isClosed = useRef(false);
  const form = useForm<Form, unknown, Form>({
    // Commands parse the raw values again inside their transaction.
    resolver: zodResolver(schema, undefined, { raw: true }),
    defaultValues: initialValues as DefaultValues<Form>,
  });

  async function confirmLeaving(): Promise<boolean> {
    if (isClosed.current) return true;
    return askConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      dismissLabel: t('form.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    void confirmLeaving().then((canLeave) => {
      if (canLeave) navigation.dispatch(data.action);
    });
  });

  async function submitForm(save: (values: Form) => Promise<void>): Promise<void> {
    if (isSaving.current || isClosed.current) return;
    isSaving.current = true;
    setWriteError(null);
    try {
      await form.handleSubmit(save)();
    } catch (error) {
      // The Paywall opens above the form, which keeps its values.
      const blockedAction = findReachedLimit(error);
      if (blockedAction) navigation.navigate('Paywall', { blockedAction });
      else setWriteError(describeError(t, error, 'writeFailed'));
    } finally {
      isSaving.current = false;
    }
  }

  function closeEditor(navigate = () => navigation.goBack()): void {
    isClosed.current = true;
    navigate();
  }

  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  const saveError = hasFieldErrors ? t('form.hasErrors') : writeError;
  return { form, saveError, submitForm: (save) => void submitForm(save), closeEditor };
}
