import { foldText } from '../../values/foldedText';

/** The form in which headers and keywords are compared: folded letters and digits only. */
export function toKeyword(text: string): string {
  return foldText(text)
    .replace('#', 'number')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Stored text never contains NUL, so distinct `parts` give distinct keys. */
export function joinKey(...parts: (string | number)[]): string {
  return parts.join('\0');
}

/** Returns the value at `key`, storing the result of `createValue` first if there is none. */
export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

export function memoize<Input, Result>(compute: (input: Input) => Result) {
  const results = new Map<Input, Result>();
  return (input: Input): Result => getOrCreate(results, input, () => compute(input));
}
