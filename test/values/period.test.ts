import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, isDay } from '../../src/values/day';
import { resolvePeriod } from '../../src/values/period';

test.each([
  ['this_quarter', '2027-03-31', '01-01', '2027-01-01', '2027-03-31'],
  ['last_quarter', '2027-01-15', '01-01', '2026-10-01', '2026-12-31'],
  ['last_year', '2027-01-01', '01-01', '2026-01-01', '2026-12-31'],
  ['this_financial_year', '2027-04-05', '04-06', '2026-04-06', '2027-04-05'],
  ['this_financial_year', '2027-04-06', '04-06', '2027-04-06', '2028-04-05'],
  ['last_financial_year', '2028-03-01', '03-01', '2027-03-01', '2028-02-29'],
])(
  '%s on %s, with the year starting %s, runs from %s to %s',
  (kind, today, yearStart, from, to) => {
    expect(resolvePeriod({ kind }, today, yearStart)).toEqual({ from, to });
  },
);

test.each(['month', 'quarter', 'year', 'financial_year'])(
  'this %s starts the day after the last one ends',
  (unit) => {
    fc.assert(
      fc.property(fc.nat(20_000), fc.nat(364), (dayOffset, yearStartOffset) => {
        const today = addDays('2000-01-01', dayOffset);
        const yearStart = addDays('2001-01-01', yearStartOffset).slice(5);
        const current = resolvePeriod({ kind: `this_${unit}` }, today, yearStart);
        const previous = resolvePeriod({ kind: `last_${unit}` }, today, yearStart);
        expect(addDays(previous.to, 1)).toBe(current.from);
        expect(current.from <= today && today <= current.to).toBe(true);
      }),
    );
  },
);

test.each(['2027-02-29', '2027-13-01', '2027-1-5', '0027-01-05', ''])(
  '"%s" is not a day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);
