import type { MaxEffortTrack } from '@/types/music';
import { Deck } from './deck';
import { locate } from './deckTracks';
import type { DeckHost, QueuePlayer } from './queuePlayer';

/** Plays a single track on a deck of its own, so that the queue keeps its place. */
export class SoloPlayer {
  deck: Deck | null = null;
  /** The queue was playing when the solo took over. */
  interruptedQueue = false;

  constructor(
    private readonly host: DeckHost,
    private readonly queue: QueuePlayer,
  ) {}

  /** If the track's file is gone, the queue just plays on. */
  async play({ trackId, startSec }: MaxEffortTrack): Promise<void> {
    const { host } = this;
    const track = host.source.trackOf(trackId);
    if (!track || host.source.queue.skipped.has(trackId)) return;
    const { tracks } = await locate([{ track, shuffle: null }]);
    if (tracks.length === 0) return host.onStatus({ type: 'filesMissing' });

    if (this.deck) this.deck.close();
    else this.interruptedQueue = host.isPlaying;
    const deck: Deck = new Deck(tracks, 0, (report) => host.onReport(deck, report));
    this.deck = deck;
    // The queue stops last, so that the app never lets go of the audio in between.
    await Promise.all([deck.seek(startSec), host.start(deck).then(() => this.queue.deck?.pause())]);
  }

  /** Ends the solo, and leaves its deck for the caller to close. */
  detach(): Deck | null {
    const { deck } = this;
    this.deck = null;
    return deck;
  }

  close(): void {
    this.deck?.close();
    this.deck = null;
  }
}
