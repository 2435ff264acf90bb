// Metronome on expo-audio, with one native player for each sound file that has been used.
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { MetronomeTrack } from '@/src/cpr/tracks';
import type { Metronome } from '@/src/services/Metronome';

const SOUND_ASSETS: Record<string, number> = {
  'cycle-100': require('@/assets/sounds/cycle-100.wav'),
  'cycle-105': require('@/assets/sounds/cycle-105.wav'),
  'cycle-110': require('@/assets/sounds/cycle-110.wav'),
  'cycle-115': require('@/assets/sounds/cycle-115.wav'),
  'cycle-120': require('@/assets/sounds/cycle-120.wav'),
  'hands-only-100': require('@/assets/sounds/hands-only-100.wav'),
  'hands-only-105': require('@/assets/sounds/hands-only-105.wav'),
  'hands-only-110': require('@/assets/sounds/hands-only-110.wav'),
  'hands-only-115': require('@/assets/sounds/hands-only-115.wav'),
  'hands-only-120': require('@/assets/sounds/hands-only-120.wav'),
  'opening-breaths': require('@/assets/sounds/opening-breaths.wav'),
};

interface TrackPlayer {
  player: AudioPlayer;
  /** Resolves when the file has first loaded, before which iOS cannot seek. */
  firstLoad: Promise<void>;
}

// The native defaults differ from the documented ones, so every field is passed.
function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // With any other mode Android pauses the player when a call takes the audio focus.
    interruptionMode: 'mixWithOthers',
  });
}

export function createDeviceMetronome(): Metronome {
  const playersByTrackName = new Map<string, TrackPlayer>();
  const trackEndListeners = new Set<() => void>();
  let activePlayer: AudioPlayer | null = null;
  let isSessionConfigured = false;

  function getPlayer(track: MetronomeTrack): TrackPlayer {
    const existingPlayer = playersByTrackName.get(track.name);
    if (existingPlayer) return existingPlayer;

    // Without keepAudioSessionActive, pausing one player on iOS deactivates the session of the next.
    const player = createAudioPlayer(SOUND_ASSETS[track.name], { keepAudioSessionActive: true });
    player.loop = track.isLooped;
    const firstLoad = new Promise<void>((resolve) => {
      player.addListener('playbackStatusUpdate', ({ didJustFinish, isLoaded, playing }) => {
        if (isLoaded) resolve();
        // When a call ends iOS resumes the player that it interrupted, even one stopped since then.
        if (playing && player !== activePlayer) player.pause();
        if (didJustFinish) trackEndListeners.forEach((listener) => listener());
      });
    });
    playersByTrackName.set(track.name, { player, firstLoad });
    return { player, firstLoad };
  }

  return {
    preload(track) {
      try {
        getPlayer(track);
      } catch {
        // play() creates the player again, and reports the failure.
      }
    },

    async play(track, positionMs) {
      const { player, firstLoad } = getPlayer(track);
      if (activePlayer !== player) activePlayer?.pause();
      activePlayer = player;

      if (!isSessionConfigured) await configureAudioSession();
      isSessionConfigured = true;
      if (!player.isLoaded) await firstLoad;
      // The default seek tolerance on iOS is unlimited.
      await player.seekTo(positionMs / 1000, 0, 0);
      // stop() or another play() may have run during the awaits.
      if (activePlayer === player) player.play();
    },

    getPositionMs: () => (activePlayer?.playing ? activePlayer.currentTime * 1000 : null),

    stop() {
      activePlayer?.pause();
      activePlayer = null;
    },

    subscribeToTrackEnd(listener) {
      trackEndListeners.add(listener);
      return () => void trackEndListeners.delete(listener);
    },
  };
}
