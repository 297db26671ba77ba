import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getFirstWeekday } from '../../src/i18n/weekStart';
import { getMonthStart, listCalendarWeeks } from '../../src/values/calendar';
import { addDays, createDay, MAX_YEAR, MIN_YEAR } from '../../src/values/day';

const monthStarts = fc
  .tuple(fc.integer({ min: MIN_YEAR, max: MAX_YEAR }), fc.integer({ min: 1, max: 12 }))
  .map(([year, month]) => createDay(year, month, 1));
const weekdays = fc.integer({ min: 0, max: 6 });

test('the weeks are consecutive days that cover the month', () => {
  fc.assert(
    fc.property(monthStarts, weekdays, (monthStart, firstWeekday) => {
      const days = listCalendarWeeks(monthStart, firstWeekday).flat();
      expect(days).toEqual(days.map((_, index) => addDays(days[0], index)));
      expect(days).toContain(monthStart);
      expect(days).toContain(addDays(getMonthStart(monthStart, 1), -1));
    }),
  );
});

test('every week starts on the first weekday', () => {
  fc.assert(
    fc.property(monthStarts, weekdays, (monthStart, firstWeekday) => {
      for (const [day] of listCalendarWeeks(monthStart, firstWeekday)) {
        expect(new Date(day).getUTCDay()).toBe(firstWeekday);
      }
    }),
  );
});

test.each([
  [['en-US'], 0],
  [['en-GB', 'en-US'], 1],
  [['pt-BR'], 0],
  [['ar-EG'], 6],
  [['zh-Hant-TW'], 0],
  [['es-419'], 1],
])('the week of %j starts on weekday %i', (languageTags, expectedWeekday) => {
  expect(getFirstWeekday(languageTags)).toBe(expectedWeekday);
});
