import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/errorText';
import type { Command } from '../ledger/context';
import { useLedger } from './contexts';
import { useFeedback } from './useFeedback';

/**
 * Returns a function that runs `command` and resolves to whether it committed. It shows a failure
 * in a dialog and ignores calls while one is in flight. Forms use `useEditor` instead.
 */
export function useWrite<Input, Result>(
  command: Command<Input, Result>,
  onCommit?: (result: Result) => void,
) {
  const ledger = useLedger();
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const isInFlight = useRef(false);

  return async (input: Input): Promise<boolean> => {
    if (isInFlight.current) return false;
    isInFlight.current = true;
    try {
      const result = await ledger.write(command, input);
      onCommit?.(result);
      return true;
    } catch (error) {
      showError(describeError(t, error, 'writeFailed'));
      return false;
    } finally {
      isInFlight.current = false;
    }
  };
}
