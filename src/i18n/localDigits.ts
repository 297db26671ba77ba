/** Returns a function that replaces ASCII digits with the digits of the locale. */
export function createDigitLocalizer(formatTag: string): (text: string) => string {
  const sample = new Intl.NumberFormat(formatTag, { useGrouping: false }).format(9876543210);
  if (sample === '9876543210') return (text) => text;
  const digits = Array.from(sample).reverse();
  return (text) => text.replace(/\d/g, (digit) => digits[Number(digit)] ?? digit);
}
