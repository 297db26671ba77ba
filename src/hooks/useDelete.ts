import { useTranslation } from 'react-i18next';
import type { Command } from '../ledger/context';
import { useFeedback } from './useFeedback';
import { useWrite } from './useWrite';

/** Returns a function that asks for confirmation, deletes a record, and resolves to whether it did. */
export function useDelete(command: Command<string, void>) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const runCommand = useWrite(command);

  return async (
    recordId: string,
    prompt: { title: string; message?: string },
  ): Promise<boolean> => {
    const isConfirmed = await askConfirmation({
      ...prompt,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && runCommand(recordId);
  };
}
