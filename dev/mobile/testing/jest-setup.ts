import { format } from 'node:util';

// These libraries measure native views, and each ships a mock for Jest.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The app's code does not use Reanimated, and every test file would load its 2,000 modules.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));

// Loads the library as on a phone. With Node's Buffer in sight, it would take Expo's TextDecoder,
// which knows only UTF-8, for Node's.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
  return library;
});

// A React warning fails the test that caused it.
const warnings = [];
console.error = console.warn = (...parts) => warnings.push(format(...parts));
afterEach(() => {
  if (warnings.length > 0) throw new Error(warnings.splice(0).join('\n\n'));
});

// React's development build records a stack for each element, and Jest's depth of 100 is slow.
Error.stackTraceLimit = 8;
