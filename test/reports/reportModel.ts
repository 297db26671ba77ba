import { countDaysBetween } from '../../src/values/day';

// A plain in-memory model of the reports, over rows of the entries table.

const getSignedAmount = (entry) => (entry.isRefund ? -entry.amountMinor : entry.amountMinor);

export const sumNumbers = (numbers) => numbers.reduce((total, number) => total + number, 0);

export function filterByRange(entries, { from, to }) {
  return entries.filter(({ date }) => (!from || date >= from) && (!to || date <= to));
}

export function sumTypes(entries, types, getAmount = getSignedAmount) {
  return sumNumbers(entries.filter((entry) => types.includes(entry.type)).map(getAmount));
}

/** Applies `credit` to `debits`, oldest first, and returns what remains as { date, amount }. */
function applyCredit(debits, credit) {
  let remainingCredit = credit;
  return debits
    .toSorted((first, second) => first.date.localeCompare(second.date))
    .flatMap(({ date, amountMinor }) => {
      const settledAmount = Math.min(remainingCredit, amountMinor);
      remainingCredit -= settledAmount;
      return settledAmount < amountMinor ? [{ date, amount: amountMinor - settledAmount }] : [];
    });
}

/** Payments and write-offs cover the refunded payments first, and then the charges. */
export function listDebts(jobEntries) {
  const filterEntries = (type, isRefund) =>
    jobEntries.filter((entry) => entry.type === type && entry.isRefund === isRefund);
  const sumAmounts = (entries) => sumNumbers(entries.map((entry) => entry.amountMinor));
  const refundedPayments = filterEntries('payment', true);
  const credit = sumAmounts([...filterEntries('payment', false), ...filterEntries('income', true)]);
  return [
    ...applyCredit(refundedPayments, credit),
    ...applyCredit(
      filterEntries('income', false),
      Math.max(credit - sumAmounts(refundedPayments), 0),
    ),
  ];
}

export function sumDebtsByAge(debts, agingDate) {
  const bands = [0, 0, 0, 0];
  for (const { date, amount } of debts) {
    const age = countDaysBetween(date, agingDate);
    bands[[30, 60, 90, Infinity].findIndex((maxAge) => age <= maxAge)] += amount;
  }
  return bands;
}
