import type { ScreenRegistry } from '../../navigation/routes';

export const settingsScreens: ScreenRegistry = {};
