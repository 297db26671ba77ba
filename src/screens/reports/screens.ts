import type { ScreenRegistry } from '../../navigation/routes';
import { AdvancedSummaryScreen } from './AdvancedSummaryScreen';
import { WhoOwesScreen } from './WhoOwesScreen';

export const reportScreens: ScreenRegistry = {
  AdvancedSummary: () => AdvancedSummaryScreen,
  WhoOwes: () => WhoOwesScreen,
};
