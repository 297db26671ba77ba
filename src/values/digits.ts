const DECIMAL_DIGIT = /\p{Nd}/u;

function getDigitValue(digit: string): number {
  // Unicode encodes each script's digits as a contiguous run from 0 to 9; runs can be adjacent.
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

export function toAsciiDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}
