import { expect, test } from 'vitest';
import { buildEmailUrl, buildPhoneUrl } from '../../src/values/contactUrls';

test.each([
  ['+39 333 123-4567', 'tel:+393331234567'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(905) 555-1234 ext. 12', 'tel:9055551234'],
  ['Mobile: 0171/234567, home 030 1234', 'tel:0171234567'],
  ['٠٥٠ ١٢٣', 'tel:050123'],
  ['*#06#', 'tel:06'],
])('phone "%s" dials %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('an email address cannot add mail headers', () => {
  expect(buildEmailUrl('a@example.com?subject=x&body=y')).toBe(
    'mailto:a@example.com%3Fsubject%3Dx%26body%3Dy',
  );
});
