import type { ScreenRegistry } from '../../navigation/routes';
import { ClientDetailScreen } from './ClientDetailScreen';
import { ClientEditorScreen } from './ClientEditorScreen';

export const clientScreens: ScreenRegistry = {
  ClientDetail: () => ClientDetailScreen,
  ClientEditor: () => ClientEditorScreen,
};
