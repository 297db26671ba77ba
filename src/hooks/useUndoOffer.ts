import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/errorText';
import { isRefusal } from '../values/refusal';
import { useLedger } from './contexts';
import { useFeedback } from './useFeedback';

export function useUndoOffer() {
  const ledger = useLedger();
  const { t } = useTranslation();
  const { showError, showMessage } = useFeedback();
  const undoKind = useSyncExternalStore(
    useCallback((onChange) => ledger.addListener('undoOfferChange', onChange), [ledger]),
    () => ledger.getUndoKind(),
  );

  function undoLastWrite(): void {
    ledger.undoLastWrite().then(
      () => showMessage(t('undo.done')),
      (error: unknown) => {
        // The second tap of a double tap finds that the offer has ended.
        if (!isRefusal(error, 'undoExpired')) showError(describeError(t, error, 'writeFailed'));
      },
    );
  }

  return { undoKind, undoLastWrite, dismissUndo: () => void ledger.dismissUndo() };
}
