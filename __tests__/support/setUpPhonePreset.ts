// Replaces the native parts of third-party libraries under the iOS and Android presets.
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

setUpTests();

// With Node's Buffer defined, @exodus/bytes takes Expo's UTF-8-only TextDecoder for a complete one.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
