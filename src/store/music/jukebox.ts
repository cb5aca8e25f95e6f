import type { Deck, DeckReport } from '@/services/audio/sound/deck';
import { tracksFrom } from '@/lib/music/queue';
import type { EffectContext } from '../types';
import { checkedTracks } from './deckTracks';
import { reportProblem, surveyFiles } from '../library/files';
import { Mixer } from './mixer';
import { QueuePlayer, type DeckHost } from './queuePlayer';
import { selectQueue } from '../library/selectors';
import { trackFaulted } from '../library/slice';
import { musicChanged } from './slice';

/** The app's one player: the queue, and a second deck for a single track that the queue waits for. */
export class Jukebox implements DeckHost {
  readonly queue: QueuePlayer;
  private readonly mixer: Mixer;
  private solo: { deck: Deck; resumesQueue: boolean } | null = null;
  private sequence = Promise.resolve();

  constructor(private readonly context: EffectContext) {
    this.queue = new QueuePlayer(context, this);
    this.mixer = new Mixer(
      context,
      () => this.heard,
      () => this.enqueue(() => this.silence()),
    );
  }

  private get heard(): Deck | null {
    return this.solo?.deck ?? this.queue.deck;
  }

  private get isPlaying(): boolean {
    return this.context.getState().music.isPlaying;
  }

  /** One command at a time, so that quick taps cannot leave two decks playing. */
  enqueue(task: () => Promise<void> | void): void {
    this.sequence = this.sequence
      .then(task)
      .catch((error) => this.context.dispatch(reportProblem('The music could not be played.', error)))
      .then(() => {
        if (!this.heard) this.show({ isPlaying: false, positionSec: null });
      });
  }

  async start(deck: Deck): Promise<void> {
    await this.context.services.speaker.claim('music');
    this.mixer.applyTo(deck);
    deck.play();
  }

  play(): Promise<void> {
    return this.solo ? this.start(this.solo.deck) : this.queue.play();
  }

  pause(): void {
    this.heard?.pause();
  }

  async choose(trackId: string): Promise<void> {
    this.dropSolo();
    await this.queue.goTo(trackId, { plays: true });
  }

  skip(direction: 1 | -1): Promise<void> {
    return this.solo ? this.endSolo(this.isPlaying) : this.queue.skip(direction, this.isPlaying);
  }

  async seek(positionSec: number): Promise<void> {
    if (this.heard) this.show({ isPlaying: this.isPlaying, positionSec: Math.floor(positionSec) });
    await (this.solo?.deck ?? this.queue).seek(positionSec);
  }

  /** Plays one track on the second deck. If its file is gone, the queue just plays on. */
  async startSolo({ trackId, startSec }: { trackId: string; startSec: number }): Promise<void> {
    const { getState, dispatch, services } = this.context;
    const track = getState().data.tracks.filter(({ id }) => id === trackId && !getState().library.faults[id]);
    const tracks = await dispatch(checkedTracks(track));
    if (!tracks?.length) return;

    const resumesQueue = this.solo?.resumesQueue ?? this.isPlaying;
    this.solo?.deck.close();
    const deck = services.speaker.openDeck(tracks, 0, (report) => this.onReport(deck, report));
    this.solo = { deck, resumesQueue };
    dispatch(musicChanged({ soloId: trackId }));
    // The queue stops last, so that the app never lets go of the audio in between.
    await Promise.all([deck.seek(startSec), this.start(deck).then(() => this.queue.deck?.pause())]);
  }

  /** The queue goes on where it left off, unless it was silent before or the solo was paused. */
  async endSolo(resumes = this.isPlaying && this.solo?.resumesQueue): Promise<void> {
    const { solo } = this;
    if (!solo) return;
    this.solo = null;
    this.context.dispatch(
      musicChanged({ soloId: null, positionSec: null, ...(!resumes && { isPlaying: false }) }),
    );
    try {
      this.mixer.riseFromSilence();
      if (resumes) await this.queue.play();
    } finally {
      solo.deck.close();
      if (!resumes) this.context.services.speaker.releaseFocus();
    }
  }

  /** Leaves a removed track for the one that followed it. */
  async leave(removedIds: unknown[], nextId: string | null): Promise<void> {
    if (removedIds.includes(this.context.getState().data.player.trackId))
      await this.queue.goTo(nextId, { plays: this.isPlaying && !this.solo });
    if (removedIds.includes(this.solo?.deck.trackId)) await this.endSolo();
  }

  stop(): void {
    const wasLoaded = this.heard !== null;
    this.dropSolo();
    this.queue.close();
    if (wasLoaded) this.context.services.speaker.releaseFocus();
  }

  onReport(deck: Deck, { trackId, positionSec, state }: DeckReport): void {
    if (deck !== this.heard) return;
    if (state === 'ended' || state === 'failed') {
      const wasPlaying = this.isPlaying;
      return this.enqueue(() => this.moveOn(deck, trackId, state === 'failed', wasPlaying));
    }
    const { speaker } = this.context.services;
    const isPlaying = state === 'playing';
    // The lock screen can start the music behind the app's back.
    if (isPlaying && !this.isPlaying) this.enqueue(() => speaker.claim('music'));
    // At the very start of a track, iOS may only be loading it.
    if (!isPlaying && this.isPlaying && positionSec > 0) speaker.releaseFocus();
    this.show({ isPlaying, positionSec: Math.floor(positionSec) });
  }

  private async moveOn(deck: Deck, trackId: string, hasFailed: boolean, wasPlaying: boolean): Promise<void> {
    const { getState, dispatch } = this.context;
    if (deck !== this.heard) return;
    if (hasFailed) {
      dispatch(trackFaulted(trackId));
      await dispatch(surveyFiles());
    }
    if (this.solo) return this.endSolo(wasPlaying && this.solo.resumesQueue);
    const wraps = getState().data.player.repeat !== 'off';
    const [next] = tracksFrom(selectQueue(getState()), trackId, { direction: 1, count: 1, wraps });
    // At the end of the list it goes back to the top and waits.
    await this.queue.goTo(next?.id ?? null, { plays: wasPlaying && next !== undefined });
    if (!this.heard) this.context.services.speaker.releaseFocus();
  }

  private async silence(): Promise<void> {
    this.pause();
    await this.endSolo(false);
  }

  private dropSolo(): void {
    if (!this.solo) return;
    this.solo.deck.close();
    this.solo = null;
    this.context.dispatch(musicChanged({ soloId: null }));
  }

  /** At most once a second, and never for progress that nobody can see. */
  private show(status: { isPlaying: boolean; positionSec: number | null }): void {
    const { music, app } = this.context.getState();
    if (status.isPlaying !== music.isPlaying || (app.isVisible && status.positionSec !== music.positionSec))
      this.context.dispatch(musicChanged(status));
  }
}
