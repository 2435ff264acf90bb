import { Paths } from 'expo-file-system';

import { clearDeviceFileCache } from '@/src/services/device/clearDeviceFileCache';

jest.mock('expo-file-system', () => ({ Paths: { cache: { list: jest.fn() } } }));

it('deletes only the cache entries that hold user data', () => {
  const userDataNames = ['Print', 'DocumentPicker', 'Topside-incident.pdf'];
  const deletedNames = [];
  Paths.cache.list.mockReturnValue(
    [...userDataNames, 'WebView'].map((name) => ({ name, delete: () => deletedNames.push(name) })),
  );

  clearDeviceFileCache();

  expect(deletedNames).toEqual(userDataNames);
});
