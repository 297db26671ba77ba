import { createLocalPurchaseProvider } from '../../dev/purchases/createLocalPurchaseProvider';
import { INITIAL_STORE_STATE } from '../../dev/purchases/storeState';

export function createLocalStore(initialState = {}) {
  const state = { ...INITIAL_STORE_STATE, ...initialState };
  const purchases = createLocalPurchaseProvider({
    readState: () => ({ ...state }),
    updateState: (changes) => Object.assign(state, changes),
  });
  const statuses = [];
  purchases.addStatusListener((status) => statuses.push(status));
  return { purchases, state, statuses };
}
