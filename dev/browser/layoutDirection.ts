import type { LayoutDirection } from '../../src/ports/device';

const STORAGE_KEY = 'layoutDirection';

export const LAUNCH_DIRECTION: LayoutDirection =
  localStorage.getItem(STORAGE_KEY) === 'rtl' ? 'rtl' : 'ltr';

/** Takes effect at the next page load, as it does at the next launch on a phone. */
export function storeLayoutDirection(direction: LayoutDirection): void {
  localStorage.setItem(STORAGE_KEY, direction);
}
