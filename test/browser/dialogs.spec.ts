import { addJob } from '../support/records';
import { expect, test } from './support/fixtures';

async function openCalendar(app) {
  await app.openWithLedger((ledger) => addJob(ledger));
  await app.pressButton('Quick add');
  await app.pressButton('Date: 15/01/2027');
}

test('the calendar jumps to a month of another year', async ({ app }) => {
  await openCalendar(app);

  await app.pressButton('January 2027');
  await app.pressButton('2026');
  await app.selectRadio('March 2026');
  await app.pressButton('Previous month');
  await app.selectRadio(/^Saturday,? 28 February 2026$/);

  await expect(app.getByRole('button', 'Date: 28/02/2026')).toBeVisible();
});

test('a dialog takes the focus, and Escape gives it back', async ({ app, page }) => {
  await openCalendar(app);
  await expect(app.getByRole('dialog').locator(':focus')).toHaveText('Date');

  await page.keyboard.press('Escape');

  await expect(app.getByRole('button', 'Date: 15/01/2027')).toBeFocused();
});

test('a long list of options opens at the selected one', async ({ app }) => {
  await app.openWithLedger();
  await app.openTab('Settings');
  await app.pressButton(/^First day of the financial year/);
  await app.selectRadio('December');
  await app.selectRadio('31 December');

  await app.pressButton('First day of the financial year: 31 December');
  await app.selectRadio('December');

  await expect(app.getByRole('radio', '31 December')).toBeInViewport();
});
