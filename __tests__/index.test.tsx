// Renders the first frame of the production entry, with every real adapter wired in.
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import '@/index';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const localModule = { getNoBackupDirectory: () => '/no_backup', hasTorch: () => true };
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name === 'TopsideDevice' ? localModule : expo.requireNativeModule(name),
  };
});
jest.mock('expo-audio', () => ({}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: () => new Promise(() => undefined),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: () => new Promise(() => undefined) }));

const [[RootComponent]] = registerRootComponent.mock.calls;

beforeEach(() => {
  jest.useFakeTimers();
  render(<RootComponent />);
});

it('has both call buttons in the first frame', () => {
  expect(screen.getAllByLabelText(/^Call (local emergency|dive hotline), /)).toHaveLength(2);
});

it('has evaluated Home by the first frame', () => {
  expect(Object.keys(require.cache)).toContainEqual(expect.stringMatching(/HomeScreen\.tsx$/));
});

it.each([
  ['the gazetteer and boundaries', /assets\/data\/generated\//],
  ['the dive log parsers', /src\/(diveImport|shearwater)\/|fast-xml-parser|react-native-ble-plx/],
  ['the decompression model', /src\/decompression\//],
  ['the research search', /node_modules\/(minisearch|fuse\.js|stemmer)\//],
  ['the form and template libraries', /node_modules\/(zod|react-hook-form|mustache|d3-\w+)\//],
])('has not evaluated %s by the first frame', (_name, pathPattern) => {
  expect(Object.keys(require.cache).filter((path) => pathPattern.test(path))).toEqual([]);
});
