import { Platform, Vibration } from 'react-native';
import type { Cue } from '@/types/cue';
import type { Pulse } from '../pulse';
import type { OnStatus } from '../types';
import type { Clip, Clips } from './clips';
import type { Voice } from './voice';

/** The count-in clip's chime falls this long after its start. */
const COUNT_IN_MS = 3500;

/** Times before the cue's moment. */
const BEFORE = {
  /** With no chime, the voice starts here, to be heard before the notification is due. */
  loneVoice: 1800,
  /** A count that is sounding calls its notification off. Words do so as soon as they start. */
  takeOver: 1000,
  /** The music starts to dip, so that the first word is clear. */
  dip: 400,
  /** Any later, and the count is not worth starting. */
  count: 200,
};

/** Times after the cue's moment. */
const AFTER = {
  /** The chime has faded enough for words. */
  voice: 900,
  /** A chime or tone is over, or has failed if it never started. */
  longestSound: 1100,
  /** The cue ends, whatever is left of it. */
  giveUp: 7000,
};

/** A speech engine can drop a phrase without any event. This allows for finding the voice first. */
const VOICE_START_MS = 4000;

const STEP_MS = 100;

export interface CueOutput {
  pulse: Pulse;
  clips: Clips;
  voice: Voice;
  onStatus: OnStatus;
  /** Dips the music, this app's or another's. Resolves to the volume that a cue should have. */
  takeFloor(): Promise<number>;
}

const wordsLeadMs = (cue: Cue): number => (cue.hasAlert ? BEFORE.loneVoice : 0);

/** How long before its moment a cue starts. One that follows another needs no time for the dip. */
export const leadMs = (cue: Cue, isFloorHeld: boolean): number =>
  cue.countsIn ? COUNT_IN_MS : wordsLeadMs(cue) + (isFloorHeld ? 0 : BEFORE.dip);

/** The count, chime, vibration and words of one cue. Each pulse moves it on. */
export class CueRun {
  isOver = false;
  hasAnnounced = false;
  private clip: Clip | null = null;
  private voice: 'waiting' | 'asked' | 'speaking' | 'done';
  private volume: Promise<number> | null = null;
  private reachedAt: number | null = null;
  private askedAt = Infinity;
  private toneAt = -Infinity;
  private wasClipHeard = false;
  private hasFailed = false;

  constructor(
    readonly cue: Cue,
    private readonly output: CueOutput,
  ) {
    this.voice = cue.words ? 'waiting' : 'done';
  }

  advance(now: number): void {
    const { cue } = this;
    const leftMs = cue.at - now;
    // Pulses stopped partway, as when headphones are pulled from a locked phone.
    if (this.hasAnnounced && now - (this.reachedAt ?? cue.at) >= AFTER.giveUp) return this.end();

    if (cue.countsIn && !this.clip) this.sound(leftMs > BEFORE.count ? 'countIn' : 'chime');
    if (leftMs <= 0 && this.reachedAt === null) {
      this.reachedAt = now;
      // The motor rather than a haptic tap: it must be felt from the floor, and work while locked.
      if (cue.vibrates) Vibration.vibrate(Platform.OS === 'ios' ? undefined : [0, 250, 120, 250]);
    }
    const sinceMs = now - (this.reachedAt ?? Infinity);
    const wordsAt = cue.countsIn ? (this.reachedAt ?? Infinity) + AFTER.voice : cue.at - wordsLeadMs(cue);
    if (this.voice === 'waiting' && !cue.countsIn && !this.volume) this.sound('hush');
    if (this.voice === 'waiting' && now >= wordsAt) this.speak(now).catch(this.fail);
    if (this.voice === 'asked' && now - this.askedAt >= VOICE_START_MS) {
      this.output.voice.stop().catch(this.fail);
      this.failToSpeak();
    }

    const isClipHeard = this.clip !== null && this.output.clips.isSounding(this.clip);
    const isHeard = isClipHeard || this.voice === 'speaking';
    this.wasClipHeard ||= isClipHeard;
    const takesOver = this.voice === 'speaking' || (isClipHeard && leftMs <= BEFORE.takeOver);
    if (!this.hasAnnounced && (leftMs <= 0 || takesOver)) {
      this.hasAnnounced = true;
      this.output.onStatus({ type: 'cueAnnounced', cue });
    }

    // A locked phone sends no more pulses once the last player stops, so silence ends the cue too.
    const soundedMs = Math.min(sinceMs, now - this.toneAt);
    const isClipAwaited = this.clip !== null && !this.wasClipHeard;
    const hasFallenSilent = !isHeard && !isClipAwaited && soundedMs >= (cue.countsIn ? AFTER.voice : 0);
    if (this.voice === 'done' && (hasFallenSilent || soundedMs >= AFTER.longestSound)) {
      if (isClipAwaited) this.fail('The device did not start the sound.');
      return this.end();
    }
    this.output.pulse.wakeAt(Math.min(now + STEP_MS, ...[cue.at, wordsAt].filter((at) => at > now)));
  }

  /** Silences whatever still sounds. */
  end(): void {
    if (this.isOver) return;
    this.isOver = true;
    if (this.voice === 'asked' || this.voice === 'speaking') this.output.voice.stop().catch(this.fail);
    if (this.clip) this.output.clips.stop(this.clip);
  }

  private readonly isWanted = (): boolean => !this.isOver;

  private readonly fail = (error: unknown): void => {
    if (!this.hasFailed) this.output.onStatus({ type: 'failure', of: 'cue', error });
    this.hasFailed = true;
  };

  private sound(clip: Clip): void {
    if (clip !== 'hush') this.clip = clip;
    this.volume ??= this.output.takeFloor();
    this.volume
      .then((volume) => {
        // A count that starts late skips ahead, so that its chime is on time.
        const leftMs = this.cue.at - Date.now() - this.output.clips.startLagMs;
        const sec = clip === 'countIn' ? Math.max(0, COUNT_IN_MS - leftMs) / 1000 : 0;
        return this.output.clips.play(clip, { sec, volume }, this.isWanted);
      })
      .catch(this.fail);
  }

  private async speak(now: number): Promise<void> {
    const { words = '', countsIn } = this.cue;
    [this.voice, this.askedAt] = ['asked', now];
    if (countsIn) this.sound('hush');
    const hasVoice = await this.output.voice.say({
      words,
      volume: (await this.volume) ?? 1,
      isWanted: () => !this.isOver && this.voice === 'asked',
      onStart: () => this.setVoice('speaking'),
      onEnd: (error) => (error ? this.failToSpeak() : this.setVoice('done')),
    });
    if (!hasVoice) this.soundToneInstead();
  }

  private failToSpeak(): void {
    this.fail('The voice did not speak.');
    this.soundToneInstead();
  }

  private soundToneInstead(): void {
    const { tone, countsIn, until } = this.cue;
    if (tone && !countsIn && !this.isOver && Date.now() <= until) {
      this.toneAt = Date.now();
      this.sound(tone);
    }
    this.setVoice('done');
  }

  private setVoice(voice: 'speaking' | 'done'): void {
    if (this.voice === 'done') return;
    this.voice = voice;
    this.output.pulse.beat();
  }
}
