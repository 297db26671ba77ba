import { toAsciiDigits } from './digits';

/** Dials the first number in `phone`. Extensions, labels and carrier codes (* and #) are dropped. */
export function buildPhoneUrl(phone: string): string {
  const plainText = toAsciiDigits(phone).replace(/\p{Cf}/gu, '');
  const [firstNumber = ''] = /\+?[\s(]*\d[\d\s()./\p{Pd}]*/u.exec(plainText) ?? [];
  // In "+44 (0)20 …" the trunk prefix is not dialled.
  const dialledNumber = firstNumber.startsWith('+') ? firstNumber.replace('(0)', '') : firstNumber;
  return `tel:${dialledNumber.replace(/[^+\d]/g, '')}`;
}

/** Encodes `email`, so that it cannot add headers such as "?bcc=". */
export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
