import { createTaskQueue } from '@/lib/taskQueue';
import type { MaxEffortTrack } from '@/types/music';
import type { AudioMode, Purpose } from '../audioMode';
import type { Pulse } from '../pulse';
import type { MusicSource, OnStatus, Playback, Scene } from '../types';
import { Deck, type DeckReport } from './deck';
import { locate } from './deckTracks';
import { Mixer } from './mixer';
import { QueuePlayer, type DeckHost } from './queuePlayer';
import { NO_MUSIC, trackAfterChange } from './source';

const RAMP_STEP_MS = 40;

type Task = () => Promise<void> | void;

interface Parts {
  pulse: Pulse;
  mode: AudioMode;
  onStatus: OnStatus;
  releaseFocus(): void;
}

/** The app's one music player: the queue, and a second deck for a single track that the queue waits for. */
export class Jukebox implements DeckHost {
  source = NO_MUSIC;
  isPlaying = false;
  readonly onStatus: OnStatus;
  private readonly queue: QueuePlayer;
  private readonly mixer = new Mixer();
  private readonly tasks = createTaskQueue();
  private solo: { deck: Deck; resumesQueue: boolean } | null = null;
  private reported: Playback = { isPlaying: false, positionSec: null, soloId: null };
  private isFadingOut = false;
  private isInterrupted = false;

  constructor(private readonly parts: Parts) {
    this.onStatus = parts.onStatus;
    this.queue = new QueuePlayer(this);
  }

  get purpose(): Purpose | null {
    return this.queue.deck ? 'music' : this.solo && 'loneTrack';
  }

  get cueVolume(): number {
    return this.source.cueVolumeFactor;
  }

  private get heard(): Deck | null {
    return this.solo?.deck ?? this.queue.deck;
  }

  setSource(source: MusicSource): void {
    const before = this.source;
    this.source = source;
    if (source.queue === before.queue && source.player.repeat === before.player.repeat) return;
    const nextId = trackAfterChange(before, source);
    this.enqueue(async () => {
      if (nextId !== undefined) await this.queue.goTo(nextId, { plays: this.isPlaying && !this.solo });
      if (this.solo && !this.source.trackOf(this.solo.deck.trackId ?? '')) await this.endSolo();
      await this.queue.refill();
    });
  }

  play(): void {
    this.obey(() => (this.solo ? this.start(this.solo.deck) : this.queue.play()));
  }

  pause(): void {
    this.enqueue(() => this.heard?.pause());
  }

  choose(trackId: string): void {
    this.obey(() => {
      this.dropSolo();
      return this.queue.goTo(trackId, { plays: true });
    });
  }

  skip(direction: 1 | -1): void {
    this.obey(() => (this.solo ? this.endSolo(this.isPlaying) : this.queue.skip(direction, this.isPlaying)));
  }

  seek(positionSec: number): void {
    this.enqueue(async () => {
      if (this.heard) this.report(this.isPlaying, positionSec);
      await (this.solo?.deck ?? this.queue).seek(positionSec);
    });
  }

  setSolo(track: MaxEffortTrack | null): void {
    // A fade ends the solo by itself.
    this.enqueue(() => (track ? this.startSolo(track) : this.isFadingOut ? undefined : this.endSolo()));
  }

  fadeOut(isFading: boolean): void {
    this.isFadingOut = isFading && this.isPlaying;
  }

  reportPlace(): void {
    this.queue.reportPlace();
  }

  /** At once, so that no report writes the old place into new data, and again after any pending command. */
  stop(): void {
    const stop = (): void => {
      const wasLoaded = this.heard !== null;
      this.isPlaying = false;
      this.dropSolo();
      this.queue.close();
      if (wasLoaded) this.parts.releaseFocus();
    };
    stop();
    this.enqueue(stop);
  }

  advance(now: number, { note, isQuietRest, isUnderCue }: Scene & { isUnderCue: boolean }): void {
    const { heard, isFadingOut, isPlaying } = this;
    const hasSettled = this.mixer.step(now, { isUnderCue, isQuietRest, isFadingOut }, isPlaying);
    if (heard) {
      this.applyVolume(heard);
      heard.note = note;
    }
    if (!hasSettled) this.parts.pulse.wakeAt(now + RAMP_STEP_MS);
    else if (isFadingOut && isPlaying) this.enqueue(() => this.fallSilent());
    else if (isFadingOut) {
      this.isFadingOut = false;
      this.parts.pulse.beat();
    }
  }

  /** One command at a time, so that quick taps cannot leave two decks playing. */
  enqueue(task: Task): void {
    void this.tasks(async () => {
      try {
        await task();
      } catch (error) {
        this.onStatus({ type: 'failure', of: 'music', error });
      }
      if (!this.heard) this.report(false, null);
    });
  }

  async start(deck: Deck): Promise<void> {
    await this.parts.mode.claim(this.purpose ?? 'music');
    this.applyVolume(deck);
    deck.play();
  }

  /** On iOS, closing a player can clear the lock screen that another has just taken, so that one takes it again. */
  close(deck: Deck): void {
    deck.close();
    if (this.isPlaying) this.heard?.holdLockScreen();
  }

  onReport(deck: Deck, { track, positionSec, state }: DeckReport): void {
    if (deck !== this.heard) return;
    const wasPlaying = this.isPlaying;
    if (state === 'ended' || state === 'failed')
      return this.enqueue(() => this.moveOn(deck, track.id, state === 'failed', wasPlaying));
    const isPlaying = state === 'playing';
    // The lock screen can start the music behind the app's back.
    if (isPlaying && !wasPlaying) this.enqueue(() => this.parts.mode.claim(this.purpose ?? 'music'));
    if (!isPlaying && wasPlaying && positionSec > 0) this.parts.releaseFocus();
    this.report(isPlaying, positionSec);
    if (state === 'interrupted' || (isPlaying && this.isInterrupted)) {
      this.isInterrupted = !isPlaying;
      this.onStatus({ type: 'interruption', isOver: isPlaying });
    }
    this.parts.pulse.beat();
  }

  /** Runs a command from the trainee, which outranks a fade. */
  private obey(task: Task): void {
    this.isInterrupted = false;
    this.isFadingOut = false;
    this.enqueue(task);
  }

  private applyVolume(deck: Deck): void {
    const { player, volumeFactorOf } = this.source;
    deck.volume = player.volume * this.mixer.level * volumeFactorOf(deck.trackId ?? '');
  }

  /** If the track's file is gone, the queue just plays on. */
  private async startSolo({ trackId, startSec }: MaxEffortTrack): Promise<void> {
    const track = this.source.trackOf(trackId);
    if (!track || this.source.queue.skipped.has(trackId)) return;
    const { tracks } = await locate([{ track, shuffle: null }]);
    if (tracks.length === 0) return this.onStatus({ type: 'filesMissing' });

    const resumesQueue = this.solo?.resumesQueue ?? this.isPlaying;
    this.solo?.deck.close();
    const deck: Deck = new Deck(tracks, 0, (report) => this.onReport(deck, report));
    this.solo = { deck, resumesQueue };
    // The queue stops last, so that the app never lets go of the audio in between.
    await Promise.all([deck.seek(startSec), this.start(deck).then(() => this.queue.deck?.pause())]);
  }

  /** The queue goes on where it left off, unless it was silent before or the solo was paused. */
  private async endSolo(resumes = this.isPlaying && !!this.solo?.resumesQueue): Promise<void> {
    const { solo } = this;
    if (!solo) return;
    this.solo = null;
    this.report(resumes, null);
    try {
      this.mixer.riseFromSilence();
      if (resumes) await this.queue.play();
    } finally {
      this.close(solo.deck);
      if (!resumes) this.parts.releaseFocus();
    }
  }

  private dropSolo(): void {
    this.solo?.deck.close();
    this.solo = null;
  }

  private async moveOn(deck: Deck, trackId: string, hasFailed: boolean, wasPlaying: boolean): Promise<void> {
    if (deck !== this.heard) return;
    if (hasFailed) this.onStatus({ type: 'trackFailed', trackId });
    if (this.solo) return this.endSolo(wasPlaying && this.solo.resumesQueue);
    await this.queue.goPast(trackId, wasPlaying);
    if (!this.heard) this.parts.releaseFocus();
  }

  private async fallSilent(): Promise<void> {
    if (!this.isFadingOut) return;
    this.heard?.pause();
    await this.endSolo(false);
  }

  /** At most once a second while a track plays on. */
  private report(isPlaying: boolean, seconds: number | null): void {
    const { reported: last } = this;
    const positionSec = seconds === null ? null : Math.floor(seconds);
    const soloId = this.solo?.deck.trackId ?? null;
    this.isPlaying = isPlaying;
    if (isPlaying === last.isPlaying && positionSec === last.positionSec && soloId === last.soloId) return;
    this.reported = { isPlaying, positionSec, soloId };
    this.onStatus({ type: 'playback', playback: this.reported });
    if (isPlaying !== last.isPlaying) this.parts.pulse.beat();
  }
}
