import type { Deck } from '@/services/audio/sound/deck';
import { isResting, levelAfter, targetLevel, type Mix } from '@/training/music/mix';
import type { EffectContext } from '../types';
import { musicChanged } from './slice';

const STEP_MS = 40;

/** The longest gap that counts toward a ramp, so that one never starts with a jump. */
const LONGEST_STEP_MS = 250;

/** Works the volume out afresh on every pulse, so no missed timer can leave the music dipped. */
export class Mixer {
  private level = 1;
  private movedAt = 0;

  constructor(
    private readonly context: EffectContext,
    private readonly heardDeck: () => Deck | null,
    private readonly onFadedOut: () => void,
  ) {
    context.services.speaker.onPulse(() => this.step());
  }

  applyTo(deck: Deck): void {
    deck.volume = this.context.getState().data.player.volume * this.level;
  }

  riseFromSilence(): void {
    this.level = 0;
  }

  private step(): void {
    const { getState, dispatch, services } = this.context;
    const { data, music } = getState();
    const now = Date.now();
    const mix: Mix = {
      isUnderCue: music.isUnderCue,
      isQuietRest: data.soundSettings.quieterRests && isResting(data.liveWorkout, now),
      isFadingOut: music.isFadingOut,
    };
    const elapsedMs = Math.min(Math.abs(now - this.movedAt), LONGEST_STEP_MS);
    this.movedAt = now;
    this.level = music.isPlaying ? levelAfter(this.level, mix, elapsedMs) : targetLevel(mix);
    const deck = this.heardDeck();
    if (deck) this.applyTo(deck);

    if (this.level !== targetLevel(mix)) services.speaker.wakeIn(STEP_MS);
    else if (mix.isFadingOut && music.isPlaying) this.onFadedOut();
    else if (mix.isFadingOut) dispatch(musicChanged({ isFadingOut: false }));
  }
}
