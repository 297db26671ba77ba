import { expect, test } from './support/fixtures';
import { NAMES, seedTypicalLedger } from './tour/ledgers';
import { Tour } from './tour/Tour';

/** Returns the element's characters from left to right, without spaces and bidi controls. */
function readVisualOrder(element) {
  const node = element.firstChild;
  const characters = [...node.data.matchAll(/[^\s\p{Cf}]/gu)].map((match) => {
    const range = new Range();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + 1);
    return { text: match[0], left: range.getBoundingClientRect().left };
  });
  return characters
    .sort((first, second) => first.left - second.left)
    .map(({ text }) => text)
    .join('');
}

async function expectFirstOnRight(locator) {
  const firstBox = await locator.nth(0).boundingBox();
  const secondBox = await locator.nth(1).boundingBox();
  expect(firstBox.x).toBeGreaterThan(secondBox.x);
}

async function openInLanguage(app, language) {
  const tour = await Tour.create(app, language);
  await app.openWithLedger(seedTypicalLedger);
  return tour;
}

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-EG' });

  test('the tabs, the chart and the calendar run from the right', async ({ app }) => {
    const tour = await openInLanguage(app, 'ar');
    await expectFirstOnRight(app.getByRole('tab'));
    await expectFirstOnRight(
      tour.getByKey('group', 'chart.title.month').getByRole('button', { name: '€' }),
    );

    await tour.pressControl('dashboard.quickAdd');
    await tour.pressRow('common.date');
    await tour.pressControl('calendar.nextMonth');
    await expectFirstOnRight(app.getByRole('radio'));
  });

  test('an amount keeps its digits and separators in order', async ({ app }) => {
    const tour = await openInLanguage(app, 'ar');
    const amount = tour.getByKey('group', 'totals.outstanding').getByText('€').first();

    expect(await amount.evaluate(readVisualOrder)).toBe('€١٬٧٢٧٫٥٠');
  });

  test('a phone number and a Latin address keep their order', async ({ app }) => {
    const tour = await openInLanguage(app, 'ar');
    await tour.openTab('Clients');
    await tour.pressRecord(NAMES.client);

    expect(await app.getByText('+353').evaluate(readVisualOrder)).toBe('+353209150100');
    expect(await app.getByText('Galway').evaluate(readVisualOrder)).toBe('2AbbeyStreet,Galway');
  });
});

test('in English, an Arabic name does not displace the count after it', async ({ app }) => {
  const tour = await openInLanguage(app, 'en');
  await tour.openTab('Clients');

  expect(await app.getByText('مؤسسة').evaluate(readVisualOrder)).toMatch(/·1openjob$/);
});
