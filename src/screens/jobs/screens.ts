import type { ScreenRegistry } from '../../navigation/routes';
import { JobDetailScreen } from './JobDetailScreen';
import { JobEditorScreen } from './JobEditorScreen';
import { FilteredJobsScreen } from './JobsScreen';

export const jobScreens: ScreenRegistry = {
  FilteredJobs: FilteredJobsScreen,
  JobDetail: JobDetailScreen,
  JobEditor: JobEditorScreen,
};
