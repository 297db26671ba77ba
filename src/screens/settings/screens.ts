import type { ScreenRegistry } from '../../navigation/routes';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { BusinessDetailsScreen } from './BusinessDetailsScreen';

export const settingsScreens: ScreenRegistry = {
  BusinessDetails: () => BusinessDetailsScreen,
  Paywall: () => PaywallScreen,
};
