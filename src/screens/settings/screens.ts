import type { ScreenRegistry } from '../../navigation/routes';
import { BusinessDetailsScreen } from './BusinessDetailsScreen';

export const settingsScreens: ScreenRegistry = {
  BusinessDetails: BusinessDetailsScreen,
};
