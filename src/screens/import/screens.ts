import type { ScreenRegistry } from '../../navigation/routes';
import { ImportScreen } from './ImportScreen';

export const importScreens: ScreenRegistry = {
  Import: () => ImportScreen,
};
