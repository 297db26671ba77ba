import { I18nManager } from 'react-native';
import type { LayoutDirection } from '../../src/ports/device';

const STORAGE_KEY = 'layoutDirection';

export function storeLayoutDirection(direction: LayoutDirection): void {
  localStorage.setItem(STORAGE_KEY, direction);
}

/**
 * Applies the stored direction as a phone does at launch; react-native-web's I18nManager is a
 * left-to-right stub. Call it before the app's modules load, because they read the direction once.
 */
export function applyLayoutDirection(): LayoutDirection {
  const isRTL = localStorage.getItem(STORAGE_KEY) === 'rtl';
  Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
  return isRTL ? 'rtl' : 'ltr';
}
