import { tourDashboard } from './dashboardRoute';
import { tourFirstLaunch } from './firstLaunchRoute';
import { NAMES } from './ledgers';
import { tourRecords } from './recordsRoute';
import { tourRecovery } from './recoveryRoute';
import { tourSettings } from './settingsRoute';

/** Together these show every screen and dialog. Each takes a Tour and a function from ./ledgers. */
export const ROUTES = Object.entries({
  'first launch': tourFirstLaunch,
  dashboard: tourDashboard,
  records: tourRecords,
  settings: tourSettings,
  recovery: tourRecovery,
});

/** A short route, on an open ledger, through the screens with the least space for their text. */
export async function tourDenseScreens(tour) {
  await tour.openTab('Dashboard');
  await tour.visitView('dashboard', 'chart.title.month');
  await tour.openTab('Jobs');
  await tour.visitView('jobs', 'jobs.moneyOwed');
  await tour.pressRecord(NAMES.job);
  await tour.visitView('job', 'jobs.quotedAmount');
  await tour.pressControl('entries.add');
  await tour.visitView('entry-editor', 'entries.saveAndAddAnother');
  await tour.pressRow('common.date');
  await tour.visitDialog('calendar-days', 'calendar.today');
  await tour.goBack();
  await tour.goBack();
  await tour.openTab('Settings');
  await tour.visitView('settings', 'plan.records.photo');
}
