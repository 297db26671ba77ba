import type { ScreenRegistry } from '../../navigation/routes';
import { ProjectDetailScreen } from './ProjectDetailScreen';
import { ProjectEditorScreen } from './ProjectEditorScreen';

export const projectScreens: ScreenRegistry = {
  ProjectDetail: () => ProjectDetailScreen,
  ProjectEditor: () => ProjectEditorScreen,
};
