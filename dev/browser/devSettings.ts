import { INITIAL_STORE_STATE, type StoreState } from '../purchases/storeState';

/** The state of the simulated phone and store. It is in localStorage, apart from the ledger. */
export interface DevSettings extends StoreState {
  isPhotoPermissionGranted: boolean;
}

const STORAGE_KEY = 'devSettings';
const listeners = new Set<() => void>();

let settings: DevSettings = {
  ...INITIAL_STORE_STATE,
  isPhotoPermissionGranted: true,
  ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DevSettings>),
};

export function getDevSettings(): DevSettings {
  return settings;
}

export function updateDevSettings(changes: Partial<DevSettings>): void {
  settings = { ...settings, ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  listeners.forEach((listener) => listener());
}

export function subscribeToDevSettings(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
