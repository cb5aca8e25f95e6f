import { createTaskQueue } from '@/lib/taskQueue';
import type { MaxEffortTrack } from '@/types/music';
import type { AudioMode, Purpose } from '../audioMode';
import type { Pulse } from '../pulse';
import type { MusicSource, OnStatus, Scene } from '../types';
import { Deck, type DeckReport } from './deck';
import { Mixer } from './mixer';
import { PlaybackReporter } from './playbackReporter';
import { QueuePlayer, type DeckHost } from './queuePlayer';
import { SoloPlayer } from './soloPlayer';
import { NO_MUSIC, trackAfterChange } from './source';

const RAMP_STEP_MS = 40;

type Task = () => Promise<void> | void;

interface Parts {
  pulse: Pulse;
  mode: AudioMode;
  onStatus: OnStatus;
  releaseFocus(): void;
}

/** The app's one music player. It runs commands in order, and hands over between the queue and a solo. */
export class Jukebox implements DeckHost {
  source = NO_MUSIC;
  isPlaying = false;
  readonly onStatus: OnStatus;
  private readonly queue: QueuePlayer;
  private readonly mixer = new Mixer();
  private readonly tasks = createTaskQueue();
  private readonly solo: SoloPlayer;
  private readonly reporter: PlaybackReporter;
  private isFadingOut = false;

  constructor(private readonly parts: Parts) {
    this.onStatus = parts.onStatus;
    this.queue = new QueuePlayer(this);
    this.solo = new SoloPlayer(this, this.queue);
    this.reporter = new PlaybackReporter(parts.onStatus, parts.pulse);
  }

  get purpose(): Purpose | null {
    return this.queue.deck ? 'music' : this.solo.deck && 'loneTrack';
  }

  get cueVolume(): number {
    return this.source.cueVolumeFactor;
  }

  private get heard(): Deck | null {
    return this.solo.deck ?? this.queue.deck;
  }

  setSource(source: MusicSource): void {
    const before = this.source;
    this.source = source;
    if (source.queue === before.queue && source.player.repeat === before.player.repeat) return;
    const nextId = trackAfterChange(before, source);
    this.enqueue(async () => {
      if (nextId !== undefined) await this.queue.goTo(nextId, { plays: this.isPlaying && !this.solo.deck });
      if (this.solo.deck && !this.source.trackOf(this.solo.deck.trackId ?? '')) await this.endSolo();
      await this.queue.refill();
    });
  }

  play(): void {
    this.enqueueFromTrainee(() => (this.solo.deck ? this.start(this.solo.deck) : this.queue.play()));
  }

  pause(): void {
    this.enqueue(() => this.heard?.pause());
  }

  choose(trackId: string): void {
    this.enqueueFromTrainee(() => {
      this.solo.close();
      return this.queue.goTo(trackId, { plays: true });
    });
  }

  skip(direction: 1 | -1): void {
    this.enqueueFromTrainee(() =>
      this.solo.deck ? this.endSolo(this.isPlaying) : this.queue.skip(direction, this.isPlaying),
    );
  }

  seek(positionSec: number): void {
    this.enqueue(async () => {
      if (this.heard) this.report(this.isPlaying, positionSec);
      await (this.solo.deck ?? this.queue).seek(positionSec);
    });
  }

  setSolo(track: MaxEffortTrack | null): void {
    this.enqueue(async () => {
      if (track) await this.solo.play(track);
      // A fade ends the solo by itself.
      else if (!this.isFadingOut) await this.endSolo();
    });
  }

  fadeOut(isFading: boolean): void {
    this.isFadingOut = isFading && this.isPlaying;
  }

  reportPlace(): void {
    this.queue.reportPlace();
  }

  /** Stops now, so that no report writes the old place into restored data, and again after any pending command. */
  stop(): void {
    const stop = (): void => {
      const wasLoaded = this.heard !== null;
      this.isPlaying = false;
      this.solo.close();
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
    else if (isFadingOut && isPlaying) this.enqueue(() => this.finishFade());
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
    this.reporter.reportInterruption(state);
    this.parts.pulse.beat();
  }

  /** The trainee's own command calls off a fade. */
  private enqueueFromTrainee(task: Task): void {
    this.reporter.forgetInterruption();
    this.isFadingOut = false;
    this.enqueue(task);
  }

  private applyVolume(deck: Deck): void {
    const { player, volumeFactorOf } = this.source;
    deck.volume = player.volume * this.mixer.level * volumeFactorOf(deck.trackId ?? '');
  }

  /** The queue goes on where it left off, unless it was silent before or the solo was paused. */
  private async endSolo(resumes = this.isPlaying && this.solo.interruptedQueue): Promise<void> {
    const deck = this.solo.detach();
    if (!deck) return;
    this.report(resumes, null);
    try {
      this.mixer.riseFromSilence();
      if (resumes) await this.queue.play();
    } finally {
      this.close(deck);
      if (!resumes) this.parts.releaseFocus();
    }
  }

  private async moveOn(deck: Deck, trackId: string, hasFailed: boolean, wasPlaying: boolean): Promise<void> {
    if (deck !== this.heard) return;
    if (hasFailed) this.onStatus({ type: 'trackFailed', trackId });
    if (this.solo.deck) return this.endSolo(wasPlaying && this.solo.interruptedQueue);
    await this.queue.goPast(trackId, wasPlaying);
    if (!this.heard) this.parts.releaseFocus();
  }

  private async finishFade(): Promise<void> {
    if (!this.isFadingOut) return;
    this.heard?.pause();
    await this.endSolo(false);
  }

  private report(isPlaying: boolean, positionSec: number | null): void {
    this.isPlaying = isPlaying;
    this.reporter.report({ isPlaying, positionSec, soloId: this.solo.deck?.trackId ?? null });
  }
}
