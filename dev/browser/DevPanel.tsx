import { useSyncExternalStore } from 'react';
import type { PurchaseProvider } from '../../src/ports/purchases';
import { INITIAL_STORE_STATE, STORE_MODES, type StoreMode } from '../purchases/storeState';
import { getDevSettings, subscribeToDevSettings, updateDevSettings } from './devSettings';
import { requestStartupAction } from './startupActions';

const STORE_MODE_LABELS: Record<StoreMode, string> = {
  normal: 'Normal',
  offline: 'Offline',
  slow: 'Slow (answers after 10 s)',
  refusing: 'Refuses purchases',
  cancelling: 'User cancels purchases',
  pending: 'Purchases stay pending',
  lapsed: 'Subscription has lapsed',
};

function DestructiveButton(props: { label: string; question: string; onConfirm: () => void }) {
  function handleClick() {
    if (window.confirm(props.question)) props.onConfirm();
  }
  return <button onClick={handleClick}>{props.label}</button>;
}

interface DevPanelProps {
  purchases: PurchaseProvider;
  actionError: string | null;
}

export function DevPanel({ purchases, actionError }: DevPanelProps) {
  const settings = useSyncExternalStore(subscribeToDevSettings, getDevSettings);

  function changeStoreMode(mode: StoreMode) {
    updateDevSettings({ mode });
    // Only these modes change the entitlement; a real store would notify the app too.
    if (mode === 'normal' || mode === 'lapsed') void purchases.refreshStatus();
  }

  function resetStoreAccount() {
    updateDevSettings(INITIAL_STORE_STATE);
    void purchases.restore();
  }

  return (
    <>
      <h2>Development</h2>
      <label>
        Store mode
        <select
          name="storeMode"
          value={settings.mode}
          onChange={(event) => changeStoreMode(event.target.value as StoreMode)}
        >
          {STORE_MODES.map((mode) => (
            <option key={mode} value={mode}>
              {STORE_MODE_LABELS[mode]}
            </option>
          ))}
        </select>
      </label>
      <label>
        Photo permission
        <select
          name="photoPermission"
          value={settings.isPhotoPermissionGranted ? 'granted' : 'denied'}
          onChange={(event) =>
            updateDevSettings({ isPhotoPermissionGranted: event.target.value === 'granted' })
          }
        >
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <DestructiveButton
        label="Load sample ledger"
        question="Replace this ledger with the sample ledger?"
        onConfirm={() => requestStartupAction('loadSample')}
      />
      <DestructiveButton
        label="Reinstall"
        question="Erase the ledger and its photos? Purchases stay in the store account."
        onConfirm={() => requestStartupAction('reinstallApp')}
      />
      {settings.ownedProductId && (
        <DestructiveButton
          label={`Refund the ${settings.ownedProductId} purchase`}
          question="Remove this purchase from the store account?"
          onConfirm={resetStoreAccount}
        />
      )}
      {actionError && <p role="alert">{actionError}</p>}
    </>
  );
}
