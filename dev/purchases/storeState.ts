import type { ProductId } from '../../src/ports/purchases';

export const STORE_MODES = [
  'normal',
  'offline',
  'slow',
  'refusing',
  'cancelling',
  'pending',
  'lapsed',
] as const;

export type StoreMode = (typeof STORE_MODES)[number];

/** What a real store keeps in the user's account, plus the simulated behaviour. */
export interface StoreState {
  mode: StoreMode;
  ownedProductId: ProductId | null;
  /** Approved once `mode` is 'normal' again. */
  pendingProductId: ProductId | null;
  /** True after a reinstall, until the next restore or purchase. */
  needsRestore: boolean;
}

export const INITIAL_STORE_STATE: StoreState = {
  mode: 'normal',
  ownedProductId: null,
  pendingProductId: null,
  needsRestore: false,
};

/** Persists the state outside the ledger's data directory. */
export interface StoreStateStorage {
  readState(): StoreState | Promise<StoreState>;
  updateState(changes: Partial<StoreState>): void | Promise<void>;
}
