import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDeviceKeepAwake } from '@/src/services/device/createDeviceKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let activeTags;

beforeEach(() => {
  activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
});

it('lets the screen lock once its lock is released', () => {
  const releaseLock = createDeviceKeepAwake().acquireLock();
  releaseLock();
  expect(activeTags.size).toBe(0);
});

it('keeps the screen on while another lock is held', () => {
  const keepAwake = createDeviceKeepAwake();
  keepAwake.acquireLock();
  const releaseSecondLock = keepAwake.acquireLock();
  releaseSecondLock();
  expect(activeTags.size).toBe(1);
});
