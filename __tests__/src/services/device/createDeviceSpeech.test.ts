import { speak, stop } from 'expo-speech';

import { createDeviceSpeech } from '@/src/services/device/createDeviceSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

beforeEach(() => jest.clearAllMocks());

function startUtterance() {
  const completion = createDeviceSpeech().speakText('Give oxygen.');
  return { completion, options: speak.mock.calls[0][1] };
}

it('speaks English whatever the language of the phone', () => {
  startUtterance();
  expect(speak).toHaveBeenCalledWith('Give oxygen.', expect.objectContaining({ language: 'en' }));
});

it('stops earlier speech before it speaks', () => {
  startUtterance();
  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
});

it.each(['onDone', 'onStopped'])('resolves on %s', async (callbackName) => {
  const { completion, options } = startUtterance();
  options[callbackName]();
  await expect(completion).resolves.toBeUndefined();
});

it('rejects when the engine fails', async () => {
  const { completion, options } = startUtterance();
  options.onError(new Error('No engine'));
  await expect(completion).rejects.toThrow('No engine');
});
