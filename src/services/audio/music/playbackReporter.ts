import type { Pulse } from '../pulse';
import type { OnStatus, Playback } from '../types';
import type { DeckReport } from './deck';

/** Tells the store what is heard, but only when that has changed: at most once a second as a track plays on. */
export class PlaybackReporter {
  private last: Playback = { isPlaying: false, positionSec: null, soloId: null };
  private isInterrupted = false;

  constructor(
    private readonly onStatus: OnStatus,
    private readonly pulse: Pulse,
  ) {}

  report({ isPlaying, positionSec: seconds, soloId }: Playback): void {
    const { last } = this;
    const positionSec = seconds === null ? null : Math.floor(seconds);
    if (isPlaying === last.isPlaying && positionSec === last.positionSec && soloId === last.soloId) return;
    this.last = { isPlaying, positionSec, soloId };
    this.onStatus({ type: 'playback', playback: this.last });
    if (isPlaying !== last.isPlaying) this.pulse.beat();
  }

  /** Reports a pause that the app did not ask for, and then the music going on by itself. */
  reportInterruption(state: DeckReport['state']): void {
    const isOver = state === 'playing' && this.isInterrupted;
    if (state !== 'interrupted' && !isOver) return;
    this.isInterrupted = !isOver;
    this.onStatus({ type: 'interruption', isOver });
  }

  /** Music that the trainee restarts in the app is not the end of an interruption. */
  forgetInterruption(): void {
    this.isInterrupted = false;
  }
}
