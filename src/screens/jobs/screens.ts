import type { ScreenRegistry } from '../../navigation/routes';
import { NoteEditorScreen } from '../notes/NoteEditorScreen';
import { PhotoEditorScreen } from '../photos/PhotoEditorScreen';
import { PhotoViewerScreen } from '../photos/PhotoViewerScreen';
import { JobDetailScreen } from './JobDetailScreen';
import { JobEditorScreen } from './JobEditorScreen';
import { FilteredJobsScreen } from './JobsScreen';

export const jobScreens: ScreenRegistry = {
  FilteredJobs: () => FilteredJobsScreen,
  JobDetail: () => JobDetailScreen,
  JobEditor: () => JobEditorScreen,
  NoteEditor: () => NoteEditorScreen,
  PhotoEditor: () => PhotoEditorScreen,
  PhotoViewer: () => PhotoViewerScreen,
};
