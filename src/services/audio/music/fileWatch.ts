import type { OnStatus } from '../types';
import type { DeckReport } from './deck';

/** A track that never gets this far has made no sound. */
const SOUNDED_SEC = 0.1;

/** A listed length this close to the real one is left alone, as positions come only with each report. */
const CLOSE_ENOUGH_SEC = 2;

/**
 * Learns from playback what a file's header did not tell: that it holds no sound, or has another length.
 * A press of Next on a headset looks just like a track's end, so an early end counts only the second time.
 */
export class FileWatch {
  private current: { id: string; reachedSec: number } | null = null;
  private readonly earlyEnds = new Map<string, number>();

  constructor(
    private readonly listedSecOf: (id: string) => number | undefined,
    private readonly onStatus: OnStatus,
  ) {}

  /** Whether the track being played has made a sound. */
  get hasSounded(): boolean {
    return (this.current?.reachedSec ?? 0) >= SOUNDED_SEC;
  }

  /** Call it when a new deck takes over. */
  reset(): void {
    this.current = null;
  }

  observe({ track: { id }, positionSec, durationSec, state, move }: DeckReport): void {
    if (this.current && move === 'advanced') this.judgeEnd(this.current, false);
    if (!this.current || move) this.current = { id, reachedSec: 0 };
    this.current.reachedSec = Math.max(this.current.reachedSec, positionSec);
    if (state === 'ended') return this.judgeEnd(this.current, true);

    const listedSec = this.listedSecOf(id) ?? durationSec;
    const isShorter = this.hasSounded && durationSec > 0 && durationSec < listedSec - CLOSE_ENOUGH_SEC;
    if (isShorter || positionSec > listedSec + CLOSE_ENOUGH_SEC)
      this.onStatus({ type: 'lengthFound', trackId: id, durationSec: Math.max(durationSec, positionSec) });
  }

  private judgeEnd({ id, reachedSec }: { id: string; reachedSec: number }, isCertain: boolean): void {
    const lastTimeSec = this.earlyEnds.get(id);
    this.earlyEnds.delete(id);
    const hasSounded = reachedSec >= SOUNDED_SEC;
    if (hasSounded && reachedSec >= (this.listedSecOf(id) ?? 0) - CLOSE_ENOUGH_SEC) return;

    const isRepeated = lastTimeSec !== undefined && Math.abs(lastTimeSec - reachedSec) < 0.5;
    if (!isCertain && !isRepeated) this.earlyEnds.set(id, reachedSec);
    else if (hasSounded) this.onStatus({ type: 'lengthFound', trackId: id, durationSec: reachedSec });
    else this.onStatus({ type: 'trackFailed', trackId: id });
  }
}
