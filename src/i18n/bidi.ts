import type { LayoutDirection } from '../ports/device';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

/**
 * Returns functions that keep a value's characters in order inside right-to-left text. In a
 * left-to-right language they return their argument unchanged.
 */
export function createBidiIsolates(direction: LayoutDirection) {
  const createIsolate = (isolate: string) => (text: string) =>
    direction === 'rtl' ? isolate + text + POP_ISOLATE : text;
  return {
    /** For numbers and phone numbers. */
    isolateLtr: createIsolate(LEFT_TO_RIGHT_ISOLATE),
    /** For text in the interface language. */
    isolateLocalized: createIsolate(RIGHT_TO_LEFT_ISOLATE),
    /** For text that the user typed, in either direction. */
    isolateText: createIsolate(FIRST_STRONG_ISOLATE),
  };
}
