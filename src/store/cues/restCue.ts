import type { Clip } from '@/services/audio/sound/clips';
import type { SoundSettings } from '@/types/music';
import { reportProblem } from '../library/files';
import { musicChanged } from '../music/slice';
import type { EffectContext } from '../types';
import { restAnnounced } from '../workout/rules';

/** The count-in clip's chime falls this long after its start. */
export const COUNT_IN_MS = 3500;

/** Times before the rest's end. */
const BEFORE = {
  /** The voice starts here when there is no chime, to be heard before the notification is due. */
  loneVoice: 1800,
  /** A cue that is sounding calls the notification off. */
  takeOver: 1000,
  /** Any later, and the count is not worth starting. */
  count: 200,
};

/** Times after the chime. */
const AFTER = { voice: 900, chime: 1100, giveUp: 7000 };

/** The count, chime, vibration and voice for one rest. Each pulse moves it on. */
export class RestCue {
  private clip: Clip | null = null;
  private voice: 'waiting' | 'asked' | 'speaking' | 'done';
  private chimedAt: number | null = null;
  private hasAnnounced = false;
  isOver = false;

  constructor(
    private readonly context: EffectContext,
    readonly endsAt: number,
    private readonly words: string,
    private readonly switches: SoundSettings,
  ) {
    this.voice = switches.voice ? 'waiting' : 'done';
    if (switches.voice) context.services.speaker.findVoice().catch(this.fail);
  }

  advance(now: number): void {
    const { speaker } = this.context.services;
    const { sound, vibration } = this.switches;
    const left = this.endsAt - now;

    // Pulses stopped partway, as when headphones are pulled from a locked phone.
    if (this.hasAnnounced && now - (this.chimedAt ?? this.endsAt) >= AFTER.giveUp) return this.end();

    if (sound && !this.clip) {
      const counts = left > BEFORE.count;
      this.clip = counts ? 'countIn' : 'chime';
      void this.sound(this.clip, counts ? (COUNT_IN_MS - left) / 1000 : 0);
    }
    if (left <= 0 && this.chimedAt === null) {
      this.chimedAt = now;
      if (vibration) speaker.vibrate();
    }
    const sinceChime = this.chimedAt === null ? -Infinity : now - this.chimedAt;
    if (this.voice === 'waiting' && (sound ? sinceChime >= AFTER.voice : left <= BEFORE.loneVoice))
      void this.speak();

    if (!this.hasAnnounced && left <= BEFORE.takeOver && (left <= 0 || this.isHeard)) {
      this.hasAnnounced = true;
      this.context.dispatch(restAnnounced(this.endsAt));
    }
    // A locked phone sends no more pulses once the last player stops.
    const hasChimed = sinceChime >= AFTER.chime || (sinceChime >= (sound ? AFTER.voice : 0) && !this.isHeard);
    if (hasChimed && this.voice === 'done') this.end();
  }

  /** Silences whatever still sounds, and lets the music come back. */
  end(): void {
    if (this.isOver) return;
    this.isOver = true;
    const { getState, dispatch, services } = this.context;
    const { speaker } = services;
    if (this.voice === 'asked' || this.voice === 'speaking') speaker.stopSpeaking().catch(this.fail);
    if (!getState().music.isUnderCue) return;
    speaker.stopClips();
    dispatch(musicChanged({ isUnderCue: false }));
    if (getState().music.positionSec !== null) speaker.reclaimSoon(this.fail);
  }

  private get isHeard(): boolean {
    return (
      this.voice === 'speaking' || (this.clip !== null && this.context.services.speaker.isSounding(this.clip))
    );
  }

  private readonly fail = (error: unknown): void =>
    this.context.dispatch(reportProblem('The rest cue could not be played.', error));

  private async sound(clip: Clip, fromSec: number): Promise<void> {
    const { getState, dispatch, services } = this.context;
    dispatch(musicChanged({ isUnderCue: true }));
    try {
      await services.speaker.claim(getState().music.isPlaying ? 'music' : 'cue');
      await services.speaker.playClip(clip, fromSec, () => !this.isOver);
    } catch (error) {
      this.fail(error);
    }
  }

  private async speak(): Promise<void> {
    const { speaker } = this.context.services;
    this.voice = 'asked';
    await this.sound('hush', 0);
    const moveTo = (voice: 'speaking' | 'done') => (): void => {
      this.voice = voice;
      speaker.pulse();
    };
    if (!this.isOver) speaker.speak(this.words, { onStart: moveTo('speaking'), onEnd: moveTo('done') });
  }
}
