// Runs a CPR session: drives the beat and its outputs, and logs to the incident. It is outside
// React, so the sound starts before any render and a beat updates only what subscribes to it.
import { getCprFigures } from '@/src/cards/cprFigures';
import type { CprAge } from '@/src/cards/types';
import type { NewEvent } from '@/src/incident/incident';
import type { AppServices } from '@/src/services/AppServices';
import { createStore } from '@/src/state/createStore';
import { formatStopwatch } from '@/src/time/formatDuration';

import { startAudioSynchronizer } from './audioSynchronizer';
import { startBeatScheduler } from './beatScheduler';
import { formatPhaseCue, isSwapDue, SWAP_CUE } from './cues';
import { createRhythm, formatMode } from './rhythm';
import {
  changeRhythm,
  type CprBeat,
  type CprMode,
  type CprTimeline,
  createTimeline,
  restartCompressions,
} from './timeline';
import { getLoopTrack, getPlaybackTarget } from './tracks';

export interface CprOptions {
  age: CprAge;
  /** True while `age` is only the default, for a casualty who may be a child. */
  isAgeUnknown?: boolean;
  mode: CprMode;
  /** Compressions per minute; null selects the card's default. */
  rate: number | null;
  isSoundOn: boolean;
  isTorchOn: boolean;
  isVibrationOn: boolean;
}

export interface CprSession {
  options: CprOptions;
  timeline: CprTimeline;
  /** Monotonic time. */
  startedAtMs: number;
}

/** A beat reported later than this gets no pulse or flash, which would be off the rhythm. */
const MAX_PULSE_DELAY_MS = 120;
const TORCH_FLASH_MS = 150;
/** A second "Shock given" within this time is a double tap. */
const MIN_SHOCK_INTERVAL_MS = 3000;

export class CprPrompter {
  readonly session = createStore<CprSession | null>(null);
  readonly beat = createStore<CprBeat | null>(null);
  readonly isSwapDue = createStore(false);
  readonly isTorchLit = createStore(false);
  readonly isSoundFailing = createStore(false);

  private stopBeats?: () => void;
  private stopSound?: () => void;
  private releaseScreenLock?: () => void;
  private lastShockMs = -Infinity;

  constructor(
    private readonly services: Pick<
      AppServices,
      'clock' | 'haptics' | 'keepAwake' | 'metronome' | 'speech'
    >,
    private readonly logEvent: (event: NewEvent) => void,
  ) {}

  /** Loads the sounds that a session with these options can start with. */
  preloadSounds({ age, mode, rate }: Pick<CprOptions, 'age' | 'mode' | 'rate'>): void {
    const rhythm = createRhythm(age, mode, rate);
    const openingTimeline = createTimeline(rhythm, getCprFigures(age).openingBreathCount, 0);
    this.services.metronome.preload(getPlaybackTarget(openingTimeline, 0).track);
    this.services.metronome.preload(getLoopTrack(rhythm));
  }

  /** Does nothing while a session is running. */
  startSession(options: CprOptions, withOpeningBreaths: boolean): void {
    if (this.session.getState()) return;
    const startedAtMs = this.getNowMs();
    const rhythm = createRhythm(options.age, options.mode, options.rate);
    const openingBreathCount = withOpeningBreaths
      ? getCprFigures(options.age).openingBreathCount
      : 0;
    const timeline = createTimeline(rhythm, openingBreathCount, startedAtMs);
    this.applySession({ options, timeline, startedAtMs });
    this.releaseScreenLock = this.services.keepAwake.acquireLock();

    const opening = withOpeningBreaths ? `${openingBreathCount} breaths, then ` : '';
    this.logEvent({
      kind: 'cpr_start',
      text: `${opening}${formatMode(rhythm)} at ${rhythm.rate} a minute`,
    });
  }

  changeOptions(changes: Partial<CprOptions>): void {
    const session = this.session.getState();
    if (!session) return;
    const options = { ...session.options, ...changes };
    const rhythm = createRhythm(options.age, options.mode, options.rate);
    const { mode, rate } = session.timeline.rhythm;
    const isSameRhythm = rhythm.mode === mode && rhythm.rate === rate;
    const timeline = isSameRhythm
      ? session.timeline
      : changeRhythm(session.timeline, rhythm, this.getNowMs());
    this.applySession({ ...session, options, timeline });
  }

  startCompressions(): void {
    const session = this.session.getState();
    if (!session) return;
    this.applySession({
      ...session,
      timeline: restartCompressions(session.timeline, this.getNowMs()),
    });
  }

  /** Logs the shock and goes straight back to compressions. */
  recordShock(): void {
    const nowMs = this.getNowMs();
    if (nowMs - this.lastShockMs < MIN_SHOCK_INTERVAL_MS) return;
    this.lastShockMs = nowMs;
    this.startCompressions();
    this.logEvent({ kind: 'shock' });
  }

  /** Logs the running session to an incident that does not have its start. */
  logContinuation(): void {
    const session = this.session.getState();
    if (!session) return;
    const elapsedTime = formatStopwatch(this.getNowMs() - session.startedAtMs);
    this.logEvent({ kind: 'cpr_start', text: `Already running for ${elapsedTime}` });
  }

  stopSession(): void {
    const session = this.session.getState();
    if (!session) return;
    const elapsedTime = formatStopwatch(this.getNowMs() - session.startedAtMs);
    const mode = formatMode(session.timeline.rhythm).toLowerCase();
    const text = `After ${elapsedTime}, in cycle ${this.beat.getState()?.cycleNumber} (${mode})`;
    this.discardSession();
    this.logEvent({ kind: 'cpr_stop', text });
  }

  /** Stops every output and logs nothing. */
  discardSession(): void {
    this.stopBeats?.();
    this.stopSound?.();
    this.releaseScreenLock?.();
    this.stopBeats = this.stopSound = this.releaseScreenLock = undefined;
    this.session.setState(null);
    this.beat.setState(null);
    this.isSwapDue.setState(false);
  }

  private readonly getNowMs = (): number => this.services.clock.getMonotonicMs();

  private applySession(session: CprSession): void {
    const { options, timeline } = session;
    const previousSession = this.session.getState();
    const isNewTimeline = timeline !== previousSession?.timeline;
    this.session.setState(session);

    if (isNewTimeline || options.isSoundOn !== previousSession.options.isSoundOn) {
      this.stopSound?.();
      this.stopSound = options.isSoundOn
        ? startAudioSynchronizer(
            this.services.metronome,
            timeline,
            this.getNowMs,
            this.isSoundFailing.setState,
          )
        : undefined;
    }
    if (isNewTimeline) {
      this.stopBeats?.();
      this.stopBeats = startBeatScheduler(timeline, this.getNowMs, (beat) => this.handleBeat(beat));
    }
  }

  private handleBeat(beat: CprBeat): void {
    const session = this.session.getState();
    if (!session) return;
    const { options, startedAtMs } = session;
    const nowMs = this.getNowMs();
    if (nowMs - beat.startMs <= MAX_PULSE_DELAY_MS) this.emitPulse(options);

    const isSwapDueNow = isSwapDue(options.age, nowMs - startedAtMs);
    const cues: string[] = [];
    if (beat.phase !== this.beat.getState()?.phase) cues.push(formatPhaseCue(beat));
    if (isSwapDueNow && !this.isSwapDue.getState()) cues.push(SWAP_CUE);
    if (options.isSoundOn && cues.length > 0) {
      // The screen shows the same cues, so a phone with no speech engine needs no error.
      this.services.speech.speakText(cues.join('. ')).catch(() => undefined);
    }

    this.beat.setState(beat);
    this.isSwapDue.setState(isSwapDueNow);
  }

  private emitPulse({ isVibrationOn, isTorchOn }: CprOptions): void {
    if (isVibrationOn) this.services.haptics.emitPulse();
    if (isTorchOn) {
      this.isTorchLit.setState(true);
      setTimeout(() => this.isTorchLit.setState(false), TORCH_FLASH_MS);
    }
  }
}
