import { setPhotoPermission } from '../support/devControls';
import { NAMES } from './ledgers';

async function visitEmptyTabs(tour) {
  await tour.visitView('dashboard-empty', 'dashboard.addFirstClient');
  await tour.pressControl('whoOwes.title');
  await tour.visitView('who-owes-empty', 'whoOwes.empty');
  await tour.goBack();
  await tour.pressRow('totals.material');
  await tour.visitView('entries-empty', 'entries.noMatch');
  await tour.goBack();
  await tour.openTab('Jobs');
  await tour.visitView('jobs-empty', 'jobs.empty');
  await tour.openTab('Search');
  await tour.visitView('search-empty', 'search.empty');
  await tour.openTab('Clients');
  await tour.visitView('clients-empty', 'clients.empty');
}

async function createFirstClient(tour) {
  await tour.pressControl('clients.new');
  await tour.pressControl('common.save');
  await tour.visitView('client-editor-error', 'form.hasErrors');
  await tour.fillField('clients.name', NAMES.client);
  await tour.goBack();
  await tour.visitDialog('discard-dialog', 'form.discardTitle');
  await tour.pressControl('common.save');
  await tour.pressRecord(NAMES.client);
  await tour.visitView('client-empty', 'projects.empty');
  await tour.pressControl('clients.delete');
  await tour.visitDialog('client-delete-dialog');
}

async function createFirstJob(tour) {
  await tour.pressControl('jobs.new');
  await tour.visitView('job-editor-empty', 'jobs.quotedAmount');
  await tour.fillField('jobs.title', NAMES.job);
  await tour.pressRow('projects.project');
  await tour.visitDialog('project-picker-empty', 'picker.typeToAdd');
  await tour.pressControl('common.save');
  await tour.visitView('job-empty', 'entries.emptyJob');
  await tour.pressRow('common.notes', 'tab');
  await tour.visitView('notes-empty', 'notes.empty');
  await tour.pressRow('photos.title', 'tab');
  await tour.visitView('photos-empty', 'photos.empty');
}

async function visitDeniedPermission(tour) {
  await setPhotoPermission(tour.app.page, false);
  await tour.pressControl('photos.add');
  await tour.visitView('photo-editor-empty', 'photos.referenceLabelHint');
  await tour.pressControl('photos.source.camera');
  await tour.visitDialog('permission-dialog', 'photos.denied.message');
}

/** Starts on a new install, and shows the empty state of every list. */
export async function tourFirstLaunch(tour) {
  await tour.app.page.goto('/');
  await tour.visitView('first-launch', 'onboarding.tagline');
  await tour.pressControl('onboarding.start');
  await visitEmptyTabs(tour);
  await createFirstClient(tour);
  await createFirstJob(tour);
  await visitDeniedPermission(tour);
}
