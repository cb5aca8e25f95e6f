import {
  createAudioPlaylist,
  type AudioMetadata,
  type AudioPlaylist,
  type AudioPlaylistStatus,
} from 'expo-audio';
import { checkPlayable } from '../tracks/checkPlayable';
import type { DeckTrack } from './deckTracks';

/** Frequent, since the player's status reports are the only clock that runs on a locked phone. */
const REPORT_MS = 200;

/** A player that stops this close to a track's end has run out, and was not interrupted. */
const NEAR_END_SEC = 0.5;

export interface DeckReport {
  track: DeckTrack;
  positionSec: number;
  /** The length as the player has it. 0 while it is unknown. */
  durationSec: number;
  /** `interrupted` is a pause that the app did not ask for. */
  state: 'playing' | 'paused' | 'interrupted' | 'ended' | 'failed';
  /** How the deck came to this track since its last report. `advanced` is by itself or from the lock screen. */
  move: 'advanced' | 'skipped' | 'back' | null;
}

/**
 * One native playlist, which advances by itself. Only the tracks after the current one ever change, since
 * iOS restarts the current track otherwise. After an error Android's is dead, so each start gets a new one.
 */
export class Deck {
  private readonly playlist: AudioPlaylist;
  private last: AudioPlaylistStatus;
  private level = 1;
  private noteShown: string | null = null;
  private isSkipping = false;
  private isStarting = false;
  private isChecking = false;
  private isClosed = false;
  private seekingTo: number | null = null;

  constructor(
    private tracks: DeckTrack[],
    index: number,
    private readonly onReport: (report: DeckReport) => void,
  ) {
    const sources = tracks.map(({ url }) => ({ uri: url }));
    this.playlist = createAudioPlaylist({ sources, updateInterval: REPORT_MS });
    if (index > 0) this.playlist.skipTo(index);
    this.last = this.playlist.currentStatus;
    this.playlist.addListener('playlistStatusUpdate', (event) => this.observe(event));
  }

  get trackId(): string | undefined {
    return this.idAt(0);
  }

  /** The track that many places from the current one. */
  idAt(offset: number): string | undefined {
    return this.tracks[this.playlist.currentIndex + offset]?.id;
  }

  set volume(level: number) {
    if (level !== this.level) this.playlist.volume = this.level = level;
  }

  set repeatsTrack(repeats: boolean) {
    const loop = repeats ? 'single' : 'none';
    if (this.playlist.currentStatus.loop !== loop) this.playlist.loop = loop;
  }

  /** A line for the lock screen, which takes the artist's place. */
  set note(note: string | null) {
    if (note === this.noteShown) return;
    this.noteShown = note;
    this.playlist.updateLockScreenMetadata(this.details);
  }

  /** Android plays on in the background only for the player that holds the lock screen. */
  holdLockScreen(): void {
    this.playlist.setActiveForLockScreen(true, this.details, {
      showNextTrack: this.tracks.length > 1,
      showPreviousTrack: this.tracks.length > 1,
      // iOS takes a track that is still loading for a live stream, and hides its scrubber.
      isLiveStream: false,
    });
  }

  play(): void {
    this.holdLockScreen();
    this.isStarting = true;
    this.playlist.play();
    this.observe();
  }

  pause(): void {
    this.isStarting = false;
    this.last = { ...this.last, playing: false };
    this.playlist.pause();
    this.observe();
  }

  step(direction: 1 | -1): void {
    this.isSkipping = true;
    if (direction === 1) this.playlist.next();
    else this.playlist.previous();
  }

  async seek(seconds: number): Promise<void> {
    this.seekingTo = seconds;
    await this.playlist.seekTo(seconds);
    if (this.seekingTo === seconds) this.seekingTo = null;
  }

  /** Keeps what is queued as far as it matches, and appends the rest. */
  queueAfter(trackId: string, upcoming: DeckTrack[]): void {
    if (this.isClosed || this.trackId !== trackId) return;
    const from = this.playlist.currentIndex + 1;
    const firstChange = upcoming.findIndex(({ url }, at) => this.tracks[from + at]?.url !== url);
    const kept = firstChange < 0 ? upcoming.length : firstChange;
    for (let at = this.tracks.length - 1; at >= from + kept; at--) this.playlist.remove(at);
    this.tracks = [...this.tracks.slice(0, from), ...upcoming];
    for (const { url } of upcoming.slice(kept)) this.playlist.add({ uri: url });
  }

  close(): void {
    this.isClosed = true;
    this.playlist.pause();
    this.playlist.destroy();
    this.playlist.release();
  }

  private get details(): AudioMetadata {
    const details = this.tracks[this.playlist.currentIndex]?.details ?? {};
    return this.noteShown ? { ...details, artist: this.noteShown, albumTitle: details.artist } : details;
  }

  /** Events arrive late, so all but the news of an end or an error is read afresh. */
  private observe(event?: AudioPlaylistStatus): void {
    if (this.isClosed) return;
    const [before, status] = [this.last, this.playlist.currentStatus];
    const track = this.tracks[status.currentIndex];
    if (!track) return;
    this.last = status;
    let move: DeckReport['move'] = null;
    if (status.currentIndex !== before.currentIndex) {
      move = status.currentIndex < before.currentIndex ? 'back' : this.isSkipping ? 'skipped' : 'advanced';
      this.isSkipping = false;
      // A browser starts the next track at the volume that it had when it was preloaded.
      this.playlist.volume = this.level;
      this.playlist.updateLockScreenMetadata(this.details);
    }
    this.isStarting &&= status.isBuffering && !status.playing;

    // Only Android names an error. Elsewhere the player just stops, unloaded.
    const hasStopped = before.playing && !status.playing && !event?.didJustFinish;
    const hasUnloaded = (before.isLoaded || before.isBuffering) && !status.isLoaded && !status.isBuffering;
    if (hasStopped && status.duration === 0) void this.check(track);
    const positionSec = this.seekingTo ?? (status.currentTime || 0);
    // At the very start of a track, iOS may only be loading it.
    const isMidTrack = positionSec > 0 && Math.abs(status.duration - positionSec) > NEAR_END_SEC;

    let state: DeckReport['state'] =
      hasStopped && isMidTrack && !status.isBuffering ? 'interrupted' : 'paused';
    if (status.playing || this.isStarting || this.isChecking) state = 'playing';
    if (event?.didJustFinish) state = 'ended';
    if ((event && 'error' in event) || (hasStopped && hasUnloaded && status.duration > 0)) state = 'failed';
    this.onReport({ track, positionSec, durationSec: status.duration, state, move });
  }

  /** Tells a file that will never load from one that is slow to. */
  private async check(track: DeckTrack): Promise<void> {
    this.isChecking = true;
    const isPlayable = (await checkPlayable(track.url)) !== null;
    this.isChecking = false;
    if (isPlayable || this.isClosed || this.trackId !== track.id) this.observe();
    else this.onReport({ track, positionSec: 0, durationSec: 0, state: 'failed', move: null });
  }
}
