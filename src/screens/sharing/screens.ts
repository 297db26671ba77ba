import type { ScreenRegistry } from '../../navigation/routes';

export const sharingScreens: ScreenRegistry = {};
