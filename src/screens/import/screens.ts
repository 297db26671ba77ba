import type { ScreenRegistry } from '../../navigation/routes';

export const importScreens: ScreenRegistry = {};
