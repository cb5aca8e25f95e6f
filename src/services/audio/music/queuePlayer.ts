import {
  playableFrom,
  QUEUE_WINDOW,
  queuedAfter,
  tracksFrom,
  type Queue,
  type QueuedTrack,
} from '@/lib/music/queue';
import type { Shuffle } from '@/types/music';
import type { MusicSource, OnStatus } from '../types';
import { Deck, type DeckReport } from './deck';
import { locate } from './deckTracks';
import { FileWatch } from './fileWatch';

const SAVE_EVERY_SEC = 15;

/** Further into a track than this, Previous starts it again. */
const RESTART_AFTER_SEC = 3;

export interface DeckHost {
  readonly source: MusicSource;
  readonly isPlaying: boolean;
  onStatus: OnStatus;
  /** Sets the audio mode and volume, then plays. */
  start(deck: Deck): Promise<void>;
  close(deck: Deck): void;
  onReport(deck: Deck, report: DeckReport): void;
  enqueue(task: () => Promise<void> | void): void;
}

/** Keeps a deck loaded with the right stretch of the queue, and reports the place in it. */
export class QueuePlayer {
  deck: Deck | null = null;
  /** Holds Android's background service until its successor plays. */
  private outgoing: Deck | null = null;
  private positionSec: number | null = null;
  private readonly watch: FileWatch;

  constructor(private readonly host: DeckHost) {
    this.watch = new FileWatch((id) => host.source.trackOf(id)?.durationSec, host.onStatus);
  }

  private get place(): { trackId: string | null; positionSec: number } {
    const { trackId, positionSec } = this.host.source.player;
    return { trackId, positionSec: this.positionSec ?? positionSec };
  }

  async play(): Promise<void> {
    if (this.deck) await this.host.start(this.deck);
    else await this.goTo(this.place.trackId, { plays: true, positionSec: this.place.positionSec });
  }

  /** Moves to a track, or to the next playable one. Nothing is loaded unless it is to play. */
  async goTo(
    id: string | null,
    { plays, positionSec = 0 }: { plays: boolean; positionSec?: number },
  ): Promise<void> {
    // The library marks missing files in its own time, so those found here are skipped meanwhile.
    const missing: string[] = [];
    for (;;) {
      const { queue: listed } = this.host.source;
      const queue = { ...listed, skipped: new Set([...listed.skipped, ...missing]) };
      const track = playableFrom(queue, id);
      if (!track) break;
      const startSec = track.id === id ? positionSec : 0;
      this.retire();
      this.remember(track.id, startSec);
      if (!plays) break;

      const behind = tracksFrom(queue, track.id, { direction: -1, count: QUEUE_WINDOW.behind, wraps: false });
      const thisLap = [...behind.reverse(), track].map((each) => ({ track: each, shuffle: null }));
      const { tracks, missingIds } = await locate([...thisLap, ...this.ahead(queue, track.id)]);
      missing.push(...missingIds);
      if (missingIds.length > 0) continue;
      const deck: Deck = new Deck(tracks, behind.length, (report) => this.observe(deck, report));
      this.deck = deck;
      this.watch.startAt(track.id, startSec);
      this.applyRepeat(deck);
      // iOS never finishes a seek in a file that fails to load.
      await Promise.race([this.host.start(deck), ...(startSec > 0 ? [deck.seek(startSec)] : [])]);
      break;
    }
    if (!this.deck || !playableFrom(this.host.source.queue, id)) this.close();
    if (missing.length > 0) this.host.onStatus({ type: 'filesMissing' });
  }

  /** Goes on after a track that ended or failed. At the end of the list it goes back to the top and waits. */
  async goPast(id: string, plays: boolean): Promise<void> {
    const { queue, player } = this.host.source;
    const [next] = queuedAfter(queue, id, { count: 1, wraps: player.repeat !== 'off' });
    await this.enter(next, plays);
  }

  async skip(direction: 1 | -1, plays: boolean): Promise<void> {
    const { queue } = this.host.source;
    if (direction === -1 && this.place.positionSec > RESTART_AFTER_SEC) return this.seek(0);
    const from = this.deck?.trackId ?? playableFrom(queue, this.place.trackId)?.id ?? null;
    const walk = { direction, count: 1, wraps: true };
    const [target] =
      direction === 1
        ? queuedAfter(queue, from, walk)
        : tracksFrom(queue, from, walk).map((track) => ({ track, shuffle: null }));
    if (target && this.deck?.idAt(direction) === target.track.id) this.deck.step(direction);
    else await this.enter(target, plays);
  }

  async seek(positionSec: number): Promise<void> {
    const track = playableFrom(this.host.source.queue, this.place.trackId);
    if (track) this.remember(track.id, positionSec);
    if (!this.deck?.trackId) return;
    this.watch.startAt(this.deck.trackId, positionSec);
    await this.deck.seek(positionSec);
  }

  /** Brings the queued tracks in line with the list and the modes, without touching the current one. */
  async refill(): Promise<void> {
    const { deck } = this;
    const trackId = deck?.trackId;
    if (!deck || !trackId) return;
    this.applyRepeat(deck);
    const { tracks, missingIds } = await locate(this.ahead(this.host.source.queue, trackId));
    deck.queueAfter(trackId, tracks);
    if (missingIds.length > 0) this.host.onStatus({ type: 'filesMissing' });
  }

  reportPlace(): void {
    if (this.deck) this.remember(this.place.trackId, this.place.positionSec);
  }

  close(): void {
    this.retire();
    this.closeOutgoing();
  }

  private ahead(queue: Queue, id: string): QueuedTrack[] {
    return queuedAfter(queue, id, {
      count: QUEUE_WINDOW.ahead,
      wraps: this.host.source.player.repeat !== 'off',
    });
  }

  private async enter(next: QueuedTrack | undefined, plays: boolean): Promise<void> {
    if (next) this.remember(next.track.id, 0, next.shuffle);
    await this.goTo(next?.track.id ?? null, { plays: plays && next !== undefined });
  }

  /** A file with no sound in it would loop without end, so a track repeats only once it has sounded. */
  private applyRepeat(deck: Deck): void {
    const { player, queue } = this.host.source;
    deck.repeatsTrack =
      player.repeat === 'one' && this.watch.hasSounded && !queue.skipped.has(deck.trackId ?? '');
  }

  private retire(): void {
    const { deck } = this;
    this.positionSec = null;
    if (!deck) return;
    this.deck = null;
    deck.pause();
    this.closeOutgoing();
    this.outgoing = deck;
  }

  private closeOutgoing(): void {
    const { outgoing } = this;
    this.outgoing = null;
    if (outgoing) this.host.close(outgoing);
  }

  private remember(trackId: string | null, seconds: number, lap: Shuffle | null = null): void {
    const { player, queue } = this.host.source;
    const positionSec = Math.floor(seconds);
    if (this.deck) this.positionSec = seconds;
    const isNewLap = lap && queue.shuffle && lap.seed !== queue.shuffle.seed;
    if (isNewLap || player.trackId !== trackId || player.positionSec !== positionSec)
      this.host.onStatus({
        type: 'place',
        place: { trackId, positionSec, ...(isNewLap && { shuffle: lap }) },
      });
  }

  private observe(deck: Deck, report: DeckReport): void {
    if (deck !== this.deck) return;
    const { track, positionSec, state, move } = report;
    const savedSec = this.host.source.player.positionSec;
    const hadSounded = this.watch.hasSounded;
    this.positionSec = positionSec;
    const hasStopped = state === 'paused' || state === 'interrupted';
    if (move || hasStopped || Math.abs(positionSec - savedSec) >= SAVE_EVERY_SEC)
      this.remember(track.id, positionSec, move && move !== 'back' ? track.shuffle : null);
    this.watch.observe(report);
    if (this.watch.hasSounded && !hadSounded) this.applyRepeat(deck);
    if (move) this.host.enqueue(() => this.refill());
    this.host.onReport(deck, report);
    if (state === 'playing' && positionSec !== savedSec) this.closeOutgoing();
  }
}
