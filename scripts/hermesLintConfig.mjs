// TypeScript's `lib` alone is not enough: it declares parts of Intl that Hermes lacks, and a
// dependency's types can add Node's globals to the program.
import globals from 'globals';
import { AVAILABLE_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } from './hermesRuntime.cjs';

const message = 'Not available to phone code: see scripts/hermesRuntime.cjs.';

const restrictedGlobals = Object.keys({ ...globals.builtin, ...globals.browser, ...globals.node })
  .filter((name) => !AVAILABLE_GLOBALS.includes(name))
  .map((name) => ({ name, message }));

const restrictedProperties = [
  ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message })),
  ),
  ...Object.values(MISSING_METHODS)
    .flat()
    .map((property) => ({ property, message })),
  // React Native's AbortSignal predates these.
  { object: 'AbortSignal', message },
  { property: 'throwIfAborted', message },
  { property: 'formatRange', message },
];

/** Needs type information, because DateTimeFormat's method of the same name is available. */
const noNumberFormatToParts = {
  create(context) {
    const { getTypeAtLocation } = context.sourceCode.parserServices;
    return {
      'MemberExpression[property.name="formatToParts"]'(node) {
        if (getTypeAtLocation(node.object).getNonNullableType().symbol?.name === 'NumberFormat') {
          context.report({ node, message: 'Hermes on iOS has no NumberFormat formatToParts.' });
        }
      },
    };
  },
};

export const hermesConfig = {
  plugins: { hermes: { rules: { 'no-number-format-to-parts': noNumberFormatToParts } } },
  rules: {
    'hermes/no-number-format-to-parts': 'error',
    'no-restricted-globals': ['error', ...restrictedGlobals],
    'no-restricted-properties': ['error', ...restrictedProperties],
  },
};
