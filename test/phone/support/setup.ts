import { configure } from '@testing-library/react-native';
import { MISSING_METHODS, MISSING_STATIC_MEMBERS } from '../../../scripts/hermesRuntime.cjs';

for (const [objectName, members] of Object.entries(MISSING_STATIC_MEMBERS)) {
  for (const member of members) delete globalThis[objectName][member];
}
for (const [className, methods] of Object.entries(MISSING_METHODS)) {
  for (const method of methods) delete globalThis[className].prototype[method];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.DateTimeFormat.prototype.formatRange;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Shorter than useCurrentDay's polling interval, so that polling cannot pass a foreground test.
configure({ asyncUtilTimeout: 8000 });

beforeEach(() => {
  // Database reads finish outside act(), so the tests wait for their results with findBy queries.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

// React Native reports misuse that a browser tolerates, such as nested lists, only on the console.
afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
