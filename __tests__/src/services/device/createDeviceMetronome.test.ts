import { readdirSync } from 'node:fs';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceMetronome } from '@/src/services/device/createDeviceMetronome';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const loopTrack = { name: 'cycle-120', durationMs: 20_000, isLooped: true };
const openingTrack = { name: 'opening-breaths', durationMs: 12_850, isLooped: false };

let players;
let metronome;

function emitStatus(player, status) {
  const [, listener] = player.addListener.mock.calls[0];
  listener(status);
}

beforeEach(() => {
  jest.resetAllMocks();
  players = [];
  createAudioPlayer.mockImplementation(() => {
    const player = {
      isLoaded: true,
      playing: false,
      currentTime: 0,
      addListener: jest.fn(),
      play: jest.fn(),
      pause: jest.fn(),
      seekTo: jest.fn(),
    };
    players.push(player);
    return player;
  });
  metronome = createDeviceMetronome();
});

it('configures playback for silent mode, the background and calls', async () => {
  await metronome.play(loopTrack, 0);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('has an asset for every sound file', () => {
  for (const fileName of readdirSync('assets/sounds')) {
    metronome.preload({ ...loopTrack, name: fileName.replace('.wav', '') });
    expect(createAudioPlayer).toHaveBeenLastCalledWith(expect.anything(), {
      keepAudioSessionActive: true,
    });
  }
});

it('loops natively', async () => {
  await metronome.play(loopTrack, 0);
  expect(players[0].loop).toBe(true);
});

it('seeks in seconds with no tolerance', async () => {
  await metronome.play(loopTrack, 1500);
  expect(players[0].seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

it('waits for the file to load before it seeks', async () => {
  metronome.preload(loopTrack);
  players[0].isLoaded = false;
  const playback = metronome.play(loopTrack, 0);
  await new Promise((resolve) => setTimeout(resolve));
  expect(players[0].seekTo).not.toHaveBeenCalled();

  emitStatus(players[0], { isLoaded: true });
  await playback;

  expect(players[0].seekTo).toHaveBeenCalled();
});

it('rewinds a finished track, which Android reports as not loaded', async () => {
  metronome.preload(openingTrack);
  emitStatus(players[0], { isLoaded: true });
  players[0].isLoaded = false;
  await metronome.play(openingTrack, 0);
  expect(players[0].seekTo).toHaveBeenCalledWith(0, 0, 0);
});

it('pauses the previous track', async () => {
  await metronome.play(openingTrack, 0);
  await metronome.play(loopTrack, 0);
  expect(players[0].pause).toHaveBeenCalled();
});

it('does not play when it is stopped before playback begins', async () => {
  const playback = metronome.play(loopTrack, 0);
  metronome.stop();
  await playback;
  expect(players[0].play).not.toHaveBeenCalled();
});

it('rejects when the native player throws', async () => {
  metronome.preload(loopTrack);
  players[0].play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  await expect(metronome.play(loopTrack, 0)).rejects.toThrow('Session activation failed');
});

it('reports the position in milliseconds', async () => {
  await metronome.play(loopTrack, 0);
  Object.assign(players[0], { playing: true, currentTime: 2.25 });
  expect(metronome.getPositionMs()).toBe(2250);
});

it('reports no position while the system has paused the player', async () => {
  await metronome.play(loopTrack, 0);
  Object.assign(players[0], { playing: false, currentTime: 2.25 });
  expect(metronome.getPositionMs()).toBeNull();
});

it('reports the end of a track', async () => {
  const listener = jest.fn();
  metronome.subscribeToTrackEnd(listener);
  await metronome.play(openingTrack, 0);
  emitStatus(players[0], { didJustFinish: true });
  expect(listener).toHaveBeenCalledTimes(1);
});

it('pauses a stopped player that the system resumes', async () => {
  await metronome.play(loopTrack, 0);
  metronome.stop();
  emitStatus(players[0], { playing: true });
  expect(players[0].pause).toHaveBeenCalledTimes(2);
});
