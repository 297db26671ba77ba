async function visitPeriodDialogs(tour) {
  await tour.pressRow('period.title');
  await tour.visitView('period-dialog', 'period.custom');
  await tour.pressControl('period.custom', 'radio');
  await tour.visitDialog('range-dialog', 'common.apply');
}

async function visitQuickAdd(tour) {
  await tour.pressControl('dashboard.quickAdd');
  await tour.pressControl('entryType.expense', 'radio');
  await tour.fillField('entries.amount', '42.50');
  await tour.visitView('quick-add', 'form.amountReadAs');
  await tour.pressRow('jobs.job');
  await tour.visitDialog('job-picker', 'jobStatus.in_progress');
  await tour.pressRow('common.date');
  await tour.visitView('calendar-days', 'calendar.today');
  await tour.app.getByRole('dialog').locator('[aria-expanded]').click();
  await tour.visitDialog('calendar-months');
  await tour.pressControl('entryType.income', 'radio');
  await tour.pressControl('form.moreDetails');
  await tour.visitView('entry-editor-details', 'entries.referenceHint');
  await tour.pressControl('common.save');
}

async function visitReports(tour) {
  await tour.pressControl('whoOwes.title');
  await tour.visitView('who-owes', 'common.recordPayment');
  await tour.pressRow('common.sendStatement');
  await tour.visitView('statement', 'statement.openingBalance');
  await tour.goBack();
  await tour.goBack();
  await tour.pressControl('common.shareSummary');
  await tour.visitView('period-summary', 'common.recordKeepingOnly');
  await tour.goBack();
  await tour.pressControl('export.title');
  await tour.visitView('export', 'export.semicolons');
  await tour.goBack();
}

async function visitFilteredLists(tour) {
  await tour.pressRow('totals.material');
  await tour.visitView('entries', 'entries.add');
  await tour.pressControl('entryType.material');
  await tour.visitDialog('entry-type-dialog', 'common.done');
  await tour.goBack();
  await tour.pressControl('dashboard.showOpenJobs');
  await tour.visitView('jobs-filtered', 'jobs.moneyOwed');
  await tour.goBack();
}

async function visitProScreens(tour) {
  await tour.pressRow('advancedSummary.title');
  await tour.visitView('paywall', 'plan.names.lifetime');
  await tour.pressControl('paywall.buy');
  await tour.visitView('advanced-summary', 'advancedSummary.grouping.category');
  await tour.pressControl('advancedSummary.grouping.category', 'tab');
  await tour.visitView('advanced-summary-categories', 'entries.noCategory');
  await tour.goBack();
}

export async function tourDashboard(tour, seedLedger) {
  await tour.app.openWithLedger(seedLedger);
  await tour.visitView('dashboard', 'chart.title.month');
  await visitPeriodDialogs(tour);
  await visitReports(tour);
  await visitFilteredLists(tour);
  await visitQuickAdd(tour);
  await visitProScreens(tour);
  await tour.pressControl('chart.showList');
  await tour.visitView('dashboard-chart-list', 'chart.title.month');
}
