import type { ScreenRegistry } from '../../navigation/routes';

export const backupScreens: ScreenRegistry = {};
