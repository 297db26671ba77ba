import type { ScreenRegistry } from '../../navigation/routes';

export const reportScreens: ScreenRegistry = {};
