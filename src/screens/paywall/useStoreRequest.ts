import { useRef, useState } from 'react';
import { useLedger, usePorts } from '../../hooks/contexts';
import type { StoreOutcome, StoreRequest } from '../../ledger/plan/store';

/** A cancellation is the user's own action, so it has no message. */
export type ReportedOutcome = Exclude<StoreOutcome, 'cancelled'>;

/**
 * Runs one purchase or restore at a time. A timeout reports 'unavailable' and allows a retry; if
 * the store answers later, `onOutcome` is called again with that answer.
 */
export function useStoreRequest(onOutcome: (outcome: ReportedOutcome) => void) {
  const ledger = useLedger();
  const { purchases } = usePorts();
  const [isWaiting, setIsWaiting] = useState(false);
  const pendingRequest = useRef<StoreRequest | null>(null);

  function settleRequest(request: StoreRequest, outcome: StoreOutcome): void {
    if (pendingRequest.current === request) {
      pendingRequest.current = null;
      setIsWaiting(false);
    }
    if (outcome !== 'cancelled') onOutcome(outcome);
  }

  function startRequest(sendRequest: (request: StoreRequest) => Promise<StoreOutcome>): void {
    if (pendingRequest.current) return;
    const request: StoreRequest = {
      ledger,
      purchases,
      onTimeout: () => settleRequest(request, 'unavailable'),
    };
    pendingRequest.current = request;
    setIsWaiting(true);
    void sendRequest(request).then((outcome) => settleRequest(request, outcome));
  }

  return { isWaiting, startRequest };
}
