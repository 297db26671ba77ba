import { LANGUAGES } from '../../../src/i18n/languages';
import { setStoreMode } from '../support/devControls';
const IMPORT_CSV = `Date,Description,Amount
05/01/2026,Solder,-12.40
06/01/2026,Van hire,-85.00
yesterday,Parking,-4.00`;

const OPTION_DIALOGS = {
  'language-dialog': 'settings.language',
  'number-style-dialog': 'settings.numberStyle',
  'date-format-dialog': 'settings.dateFormat',
  'financial-year-dialog': 'settings.financialYearStart',
};

async function visitPreferences(tour) {
  for (const [viewName, key] of Object.entries(OPTION_DIALOGS)) {
    await tour.pressRow(key);
    await tour.visitDialog(viewName);
  }
  await tour.pressRow('settings.currency');
  await tour.visitView('currency-picker', 'settings.currency');
  await tour.app.getByRole('searchbox').fill('CHF');
  await tour.app.pressButton(/CHF/);
  await tour.visitDialog('currency-change-dialog');
  await tour.pressRow('businessDetails.title');
  await tour.visitView('business-details', 'businessDetails.paymentHint');
  await tour.goBack();
}

async function visitImport(tour) {
  await tour.pressControl('settings.import');
  await tour.visitView('import', 'importing.previewFirst');
  await tour.pressControl('entries.title', 'radio');
  await tour.chooseFile('importing.chooseFile', 'bank.csv', IMPORT_CSV);
  await tour.visitView('import-question', 'importing.answerApplies');
  await tour.app.getByRole('radio').first().click();
  await tour.visitView('import-preview', 'importing.willAdd');
  await tour.pressRow('importing.columns');
  await tour.pressControl('importing.tabs.newRows', 'tab');
  await tour.visitView('import-columns', 'entries.amount');
  await tour.pressRecord('Description');
  await tour.visitDialog('import-column-dialog');
  await tour.pressControl('common.cancel');
  await tour.goBack();
}

/** Runs in the page. File access waits until `window.resumeFileAccess()`, so a task stays open. */
function suspendFileAccess() {
  const directory = navigator.storage.getDirectory();
  const resumed = new Promise((resolve) => (window.resumeFileAccess = resolve));
  navigator.storage.getDirectory = () => resumed.then(() => directory);
}

async function visitOfflinePaywall(tour) {
  await setStoreMode(tour.app.page, 'offline');
  await tour.pressControl('plan.upgrade');
  await tour.visitView('paywall-offline', 'store.outcomes.unavailable');
  await tour.pressControl('common.close');
}

async function visitBackup(tour, backupBytes) {
  await tour.pressRow('settings.backUp');
  await tour.visitView('backup', 'backupCounts.projects');
  await tour.app.page.evaluate(suspendFileAccess);
  await tour.pressControl('backup.action');
  await tour.visitView('progress-dialog', 'backup.progress');
  await tour.app.page.evaluate(() => window.resumeFileAccess());
  await tour.goBack();
  await tour.pressControl('settings.deleteAllData');
  await tour.visitView('delete-all', 'backupCounts.projects');
  await tour.goBack();
  await tour.pressControl('settings.restoreBackup');
  await tour.visitView('restore', 'restore.explanation');
  await tour.chooseFile('restore.choose', 'backup.zip', backupBytes);
  await tour.visitView('restore-preview', 'restore.replacesData');
  await tour.pressControl('restore.action');
  await tour.openTab('Settings');
  await tour.pressControl('settings.restoreBackup');
  await tour.visitView('replaced-data', 'replacedData.explanation');
  await tour.pressControl('replacedData.bringBack');
  await tour.visitDialog('bring-back-dialog');
  await tour.goBack();
}

async function visitRestartDialog(tour) {
  const { direction } = LANGUAGES.find(({ tag }) => tag === tour.language);
  await tour.switchLanguage(LANGUAGES.find((language) => language.direction !== direction));
  await tour.visitDialog('restart-dialog', 'restart.message');
}

export async function tourSettings(tour, seedLedger) {
  const backupBytes = await tour.app.openWithLedger(seedLedger);
  await tour.openTab('Settings');
  await tour.visitView('settings', 'plan.records.photo');
  await visitPreferences(tour);
  await visitOfflinePaywall(tour);
  await visitImport(tour);
  await visitBackup(tour, backupBytes);
  await visitRestartDialog(tour);
}
