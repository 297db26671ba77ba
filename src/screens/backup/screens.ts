import type { ScreenRegistry } from '../../navigation/routes';
import { BackupScreen } from './BackupScreen';
import { DeleteAllDataScreen } from './DeleteAllDataScreen';
import { RestoreScreen } from './RestoreScreen';

export const backupScreens: ScreenRegistry = {
  Backup: () => BackupScreen,
  Restore: () => RestoreScreen,
  DeleteAllData: () => DeleteAllDataScreen,
};
