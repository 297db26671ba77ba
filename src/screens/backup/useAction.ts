import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeBackupError } from './errorText';

/** Runs one action at a time, ignoring a second tap, and keeps the text of its failure. */
export function useAction() {
  const { t } = useTranslation();
  const [errorText, setErrorText] = useState<string | null>(null);
  const [isPending, setIsPending] = useState(false);
  // State is too late for a second tap within the same frame.
  const isInFlight = useRef(false);

  function runAction(action: () => Promise<void>): void {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setIsPending(true);
    setErrorText(null);
    action()
      .catch((error: unknown) => setErrorText(describeBackupError(t, error)))
      .finally(() => {
        isInFlight.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending, errorText, setErrorText };
}
