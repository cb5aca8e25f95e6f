import { Platform } from 'react-native';
import type { OnStatus } from '../types';
import type { DeckReport } from './deck';

/** A track that never gets this far has made no sound. */
const SOUNDED_SEC = 0.1;

/** A listed length this close to the real one is left alone, as positions come only with each report. */
const CLOSE_ENOUGH_SEC = 2;

/** An unwanted track is skipped this soon, and at much the same point each time. */
const OPENING_SEC = 15;

interface Progress {
  id: string;
  positionSec: number;
  seenAt: number;
  /** A player may give the next track's position just before it gives its index. */
  furthestSec: number;
  hasEnded: boolean;
}

/**
 * Learns from playback what a file's header did not tell: that it holds no sound, or has another length.
 * Next on a headset looks just like a track's end, so an end that is not certain counts the second time.
 */
export class FileWatch {
  private current: Progress | null = null;
  private readonly earlyEnds = new Map<string, number>();

  constructor(
    private readonly listedSecOf: (id: string) => number | undefined,
    private readonly onStatus: OnStatus,
  ) {}

  /** Whether the track being played has made a sound. */
  get hasSounded(): boolean {
    return (this.current?.furthestSec ?? 0) >= SOUNDED_SEC;
  }

  /** Call it when the app starts a track, or moves within one. */
  startAt(id: string, positionSec: number): Progress {
    this.current = { id, positionSec, seenAt: Date.now(), furthestSec: positionSec, hasEnded: false };
    return this.current;
  }

  observe({ track: { id }, positionSec, durationSec, state, move }: DeckReport): void {
    if (this.current && move === 'advanced') this.judgeEnd(this.current, this.current.furthestSec, false);
    const current = this.current && !move ? this.current : this.startAt(id, 0);
    const [now, listedSec] = [Date.now(), this.listedSecOf(id) ?? durationSec];

    // When a file runs out early, Chromium leaps to the end that its header gave.
    const leapSec = positionSec - current.positionSec - (now - current.seenAt) / 1000;
    if (Platform.OS === 'web' && positionSec === durationSec && leapSec > CLOSE_ENOUGH_SEC)
      return this.judgeEnd(current, current.positionSec, true);

    current.furthestSec = Math.max(current.furthestSec, positionSec);
    current.hasEnded &&= positionSec >= current.positionSec;
    [current.positionSec, current.seenAt] = [positionSec, now];
    if (state === 'ended') return this.judgeEnd(current, current.furthestSec, true);

    const isShorter = this.hasSounded && durationSec > 0 && durationSec < listedSec - CLOSE_ENOUGH_SEC;
    if (isShorter || positionSec > listedSec + CLOSE_ENOUGH_SEC)
      this.onStatus({ type: 'lengthFound', trackId: id, durationSec: Math.max(durationSec, positionSec) });
  }

  private judgeEnd(progress: Progress, positionSec: number, isCertain: boolean): void {
    const { id, hasEnded } = progress;
    if (hasEnded) return;
    progress.hasEnded = true;
    const lastTimeSec = this.earlyEnds.get(id);
    this.earlyEnds.delete(id);
    const isSilent = positionSec < SOUNDED_SEC;
    if (!isSilent && positionSec >= (this.listedSecOf(id) ?? 0) - CLOSE_ENOUGH_SEC) return;
    if (!isSilent && !isCertain && positionSec < OPENING_SEC) return;

    const isRepeated = lastTimeSec !== undefined && Math.abs(lastTimeSec - positionSec) < 0.5;
    if (!isCertain && !isRepeated) this.earlyEnds.set(id, positionSec);
    else if (isSilent) this.onStatus({ type: 'trackFailed', trackId: id });
    else this.onStatus({ type: 'lengthFound', trackId: id, durationSec: positionSec });
  }
}
