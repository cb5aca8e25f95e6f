import type { Deck, DeckReport } from '@/services/audio/sound/deck';
import { playableFrom, tracksFrom } from '@/lib/music/queue';
import type { EffectContext } from '../types';
import { checkedTracks, tracksAhead, tracksBehind } from './deckTracks';
import { selectQueue } from '../library/selectors';
import { playerChanged } from './slice';

const SAVE_EVERY_SEC = 15;

/** Further into a track than this, Previous starts it again. */
const RESTART_AFTER_SEC = 3;

export interface DeckHost {
  /** Sets the audio mode and volume, then plays. */
  start(deck: Deck): Promise<void>;
  onReport(deck: Deck, report: DeckReport): void;
  enqueue(task: () => Promise<void> | void): void;
}

/** Keeps a deck loaded with the right stretch of the queue, and remembers the place in it. */
export class QueuePlayer {
  deck: Deck | null = null;
  /** Holds Android's background service until its successor plays. */
  private outgoing: Deck | null = null;
  private positionSec: number | null = null;

  constructor(
    private readonly context: EffectContext,
    private readonly host: DeckHost,
  ) {}

  private get place(): { trackId: string | null; positionSec: number } {
    const { trackId, positionSec } = this.context.getState().data.player;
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
    const { getState, dispatch, services } = this.context;
    // The second round knows which files are gone.
    for (let active = 0; active < 2; active++) {
      const track = playableFrom(selectQueue(getState()), id);
      if (!track) break;
      const startSec = track.id === id ? positionSec : 0;
      this.retire();
      this.remember(track.id, startSec);
      if (!plays) break;

      const behind = tracksBehind(getState(), track.id);
      const tracks = await dispatch(checkedTracks([...behind, track, ...tracksAhead(getState(), track.id)]));
      if (!tracks) continue;
      const deck = services.speaker.openDeck(tracks, behind.length, (report) => this.observe(deck, report));
      this.deck = deck;
      deck.repeatsTrack = getState().data.player.repeat === 'one';
      // iOS never finishes a seek in a file that fails to load.
      await Promise.race([this.host.start(deck), ...(startSec > 0 ? [deck.seek(startSec)] : [])]);
      return;
    }
    this.close();
  }

  async skip(direction: 1 | -1, plays: boolean): Promise<void> {
    const queue = selectQueue(this.context.getState());
    if (direction === -1 && this.place.positionSec > RESTART_AFTER_SEC) return this.seek(0);
    const from = this.deck?.trackId ?? playableFrom(queue, this.place.trackId)?.id ?? null;
    const [target] = tracksFrom(queue, from, { direction, count: 1, wraps: true });
    if (target && this.deck?.idAt(direction) === target.id) this.deck.step(direction);
    else await this.goTo(target?.id ?? null, { plays });
  }

  async seek(positionSec: number): Promise<void> {
    const track = playableFrom(selectQueue(this.context.getState()), this.place.trackId);
    if (track) this.remember(track.id, positionSec);
    await this.deck?.seek(positionSec);
  }

  /** Brings the queued tracks in line with the list and the modes, without touching the current one. */
  async refill(): Promise<void> {
    const { deck, context } = this;
    const trackId = deck?.trackId;
    if (!deck || !trackId) return;
    deck.repeatsTrack = context.getState().data.player.repeat === 'one';
    const upcoming = await context.dispatch(checkedTracks(tracksAhead(context.getState(), trackId)));
    if (upcoming) deck.queueAfter(trackId, upcoming);
  }

  savePlace(): void {
    if (this.deck) this.remember(this.place.trackId, this.place.positionSec);
  }

  close(): void {
    this.retire();
    this.outgoing?.close();
    this.outgoing = null;
  }

  private retire(): void {
    const { deck } = this;
    this.positionSec = null;
    if (!deck) return;
    this.deck = null;
    deck.pause();
    this.outgoing?.close();
    this.outgoing = deck;
  }

  private remember(trackId: string | null, seconds: number): void {
    const { player } = this.context.getState().data;
    const positionSec = Math.floor(seconds);
    if (this.deck) this.positionSec = seconds;
    if (player.trackId !== trackId || player.positionSec !== positionSec)
      this.context.dispatch(playerChanged({ trackId, positionSec }));
  }

  private observe(deck: Deck, report: DeckReport): void {
    if (deck !== this.deck) return;
    const { trackId, positionSec, state } = report;
    const saved = this.context.getState().data.player;
    const isNewTrack = trackId !== saved.trackId;
    const hasRestarted = positionSec < (this.positionSec ?? 0) - 1;
    this.positionSec = positionSec;
    if (isNewTrack || state === 'paused' || Math.abs(positionSec - saved.positionSec) >= SAVE_EVERY_SEC)
      this.remember(trackId, positionSec);
    if (isNewTrack || hasRestarted) this.host.enqueue(() => this.refill());
    if (this.outgoing && state === 'playing' && positionSec !== saved.positionSec) {
      this.outgoing.close();
      this.outgoing = null;
    }
    this.host.onReport(deck, report);
  }
}
