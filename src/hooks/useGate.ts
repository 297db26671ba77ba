import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/errorText';
import { isActionAllowed, type GatedAction } from '../ledger/plan/rules';
import { useStackNavigation } from '../navigation/routes';
import { useEntitlement, useLedger } from './contexts';
import { useFeedback } from './useFeedback';

interface GateRequest {
  action: GatedAction;
  proceed: () => void;
}

/**
 * Returns a function that calls `proceed` if the plan allows `action` and opens the Paywall
 * otherwise. If the user comes back from the Paywall with Pro, `proceed` is called then.
 */
export function useGate() {
  const ledger = useLedger();
  const { isPro } = useEntitlement();
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const blockedRequest = useRef<GateRequest | null>(null);

  const checkRequest = useCallback(
    ({ action, proceed }: GateRequest, onBlocked?: () => void) => {
      ledger.read(isActionAllowed, action).then(
        (isAllowed) => (isAllowed ? proceed() : onBlocked?.()),
        (error: unknown) => showError(describeError(t, error, 'readFailed')),
      );
    },
    [ledger, showError, t],
  );

  useFocusEffect(
    useCallback(() => {
      if (blockedRequest.current) checkRequest(blockedRequest.current);
      blockedRequest.current = null;
    }, [checkRequest]),
  );

  return (action: GatedAction, proceed: () => void): void => {
    if (isPro) return proceed();
    checkRequest({ action, proceed }, () => {
      blockedRequest.current = { action, proceed };
      navigation.navigate('Paywall', { blockedAction: action });
    });
  };
}
