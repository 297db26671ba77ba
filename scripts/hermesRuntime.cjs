// What JavaScript can use on a phone. ESLint rejects the rest, and the phone tests remove it.
const globals = require('globals');

const MISSING_LANGUAGE_GLOBALS = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'];

const HOST_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'Intl',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** React Native's network globals are left out on purpose: the app is offline. */
const AVAILABLE_GLOBALS = [
  ...Object.keys(globals.es2022).filter((name) => !MISSING_LANGUAGE_GLOBALS.includes(name)),
  ...HOST_GLOBALS,
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};

const MISSING_METHODS = {
  Array: ['toSorted'],
  Set: ['difference', 'isDisjointFrom', 'isSubsetOf', 'isSupersetOf', 'symmetricDifference'],
  String: ['isWellFormed', 'toWellFormed'],
};

module.exports = { AVAILABLE_GLOBALS, MISSING_STATIC_MEMBERS, MISSING_METHODS };
