import { I18nManager } from 'react-native';
import type { LayoutDirection } from '../ports/device';

/** Fixed until the app restarts, so it can differ from the direction of the current language. */
export const IS_RTL = I18nManager.getConstants().isRTL;
export const LAYOUT_DIRECTION: LayoutDirection = IS_RTL ? 'rtl' : 'ltr';
