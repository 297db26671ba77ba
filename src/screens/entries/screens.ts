import type { ScreenRegistry } from '../../navigation/routes';
import { EntriesScreen } from './EntriesScreen';
import { EntryEditorScreen } from './editor/EntryEditorScreen';

export const entryScreens: ScreenRegistry = {
  Entries: () => EntriesScreen,
  EntryEditor: () => EntryEditorScreen,
};
