import { NAMES } from './ledgers';

async function visitSearch(tour) {
  await tour.openTab('Search');
  await tour.visitView('search-recent', 'search.recent');
  await tour.app.getByRole('searchbox').fill('no such text');
  await tour.visitView('search-no-match', 'search.noMatch');
  await tour.app.getByRole('searchbox').fill('valve');
  await tour.visitView('search-results', 'search.group.entry');
}

async function visitClient(tour) {
  await tour.openTab('Clients');
  await tour.visitView('clients', 'clients.new');
  await tour.pressRecord(NAMES.client);
  await tour.visitView('client', 'projects.group.active');
  await tour.pressControl('clients.delete');
  await tour.visitDialog('error-dialog', 'errors.clientHasJobs');
  await tour.pressControl('clients.edit');
  await tour.visitView('client-editor', 'clients.company');
  await tour.goBack();
  await tour.pressRecord(NAMES.project);
  await tour.visitView('project', 'jobs.group.in_progress');
  await tour.pressControl('projects.edit');
  await tour.visitView('project-editor', 'projects.name');
  await tour.pressRow('clients.client');
  await tour.visitDialog('client-picker', 'clients.client');
  await tour.goBack();
  await tour.pressControl('projects.delete');
  await tour.visitDialog('project-delete-dialog');
  await tour.goBack();
  await tour.goBack();
}

async function visitJobDialogs(tour) {
  await tour.pressRow('common.status');
  await tour.visitView('status-dialog', 'jobStatus.cancelled');
  await tour.pressControl('jobStatus.paid', 'radio');
  await tour.visitDialog('still-owed-dialog', 'jobs.stillOwed.message');
  await tour.pressControl('common.moreActions');
  await tour.visitView('job-menu', 'jobs.duplicate');
  await tour.pressControl('jobs.delete');
  await tour.visitDialog('job-delete-dialog', 'jobs.deleteMessage');
  await tour.pressControl('common.moreActions');
  await tour.pressControl('common.shareSummary');
  await tour.visitView('job-summary', 'common.recordKeepingOnly');
  await tour.goBack();
}

async function visitJobEditors(tour) {
  await tour.pressControl('jobs.edit');
  await tour.visitView('job-editor', 'jobs.siteAddress');
  await tour.goBack();
  await tour.pressRecord(NAMES.entry);
  await tour.visitView('entry-editor', 'entries.unitCost');
  await tour.pressControl('photos.photo');
  await tour.visitDialog('receipt-viewer', 'entries.receipt');
  await tour.pressControl('entries.delete');
  await tour.visitDialog('entry-delete-dialog');
  await tour.goBack();
}

async function visitAttachments(tour) {
  await tour.pressRow('photos.title', 'tab');
  await tour.visitView('photos', 'photos.noImage');
  await tour.app.pressButton(new RegExp(NAMES.photo));
  await tour.visitView('photo-viewer', 'photos.position');
  await tour.pressControl('photos.edit');
  await tour.visitView('photo-editor', 'photos.referenceLabelHint');
  await tour.goBack();
  await tour.goBack();
  await tour.pressRow('common.notes', 'tab');
  await tour.visitView('notes', 'notes.add');
  await tour.pressRecord(NAMES.note);
  await tour.visitView('note-editor', 'common.save');
  await tour.pressControl('notes.delete');
  await tour.pressControl('common.delete');
  await tour.visitView('undo-bar', 'undo.note');
}

export async function tourRecords(tour, seedLedger) {
  await tour.app.openWithLedger(seedLedger);
  await visitSearch(tour);
  await visitClient(tour);
  await tour.openTab('Jobs');
  await tour.visitView('jobs', 'jobs.moneyOwed');
  await tour.pressControl('jobs.sort.title');
  await tour.visitDialog('sort-dialog');
  await tour.pressRecord(NAMES.job);
  await tour.visitView('job', 'jobs.quotedAmount');
  await visitJobDialogs(tour);
  await visitJobEditors(tour);
  await visitAttachments(tour);
}
