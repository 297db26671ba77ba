import type { ScreenRegistry } from '../../navigation/routes';
import { ExportScreen } from './ExportScreen';
import { JobSummaryScreen } from './JobSummaryScreen';
import { PeriodSummaryScreen } from './PeriodSummaryScreen';
import { StatementScreen } from './StatementScreen';

export const sharingScreens: ScreenRegistry = {
  Export: () => ExportScreen,
  JobSummary: () => JobSummaryScreen,
  PeriodSummary: () => PeriodSummaryScreen,
  Statement: () => StatementScreen,
};
