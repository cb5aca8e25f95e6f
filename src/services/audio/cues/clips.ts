import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import countIn from '@assets/sounds/count_in.wav';
import hush from '@assets/sounds/hush.wav';
import chime from '@assets/sounds/rest_end.wav';
import setOver from '@assets/sounds/set_over.wav';
import tick from '@assets/sounds/tick.wav';
import type { Pulse } from '../pulse';

/** `countIn` is 3, 2, 1 and then the chime. `hush` is silence, which keeps other apps dipped under the voice. */
const files = { countIn, chime, tick, setOver, hush };
export type Clip = keyof typeof files;

const REPORT_MS = 60;

/** A player's start-up delay is read this far into a clip. A longer one was a stall, and tells nothing. */
const START_LAG = { readAtSec: 0.2, longestMs: 400, kept: 3 };
/** The start-up delay until one is measured. A browser never starts a clip at once. */
const ASSUMED_LAG_MS = Platform.OS === 'web' ? 50 : 0;

/** The short sounds that ship with the app, each on a player of its own. */
export class Clips {
  private lagsMs: number[] = [];
  private lastStart: { clip: Clip; at: number; sec: number } | null = null;
  private readonly players = new Map<Clip, AudioPlayer>();
  /** Played, and not stopped since. */
  private readonly started = new Set<Clip>();
  /** A player that has failed stays silent until its file is loaded again. */
  private readonly failed = new Set<Clip>();

  constructor(
    private readonly pulse: Pulse,
    private readonly onError: (error: string) => void,
  ) {}

  /** How long the device takes from `play` to sounding. A busy moment only adds to it, so the least counts. */
  get startLagMs(): number {
    return this.lagsMs.length > 0 ? Math.min(...this.lagsMs) : ASSUMED_LAG_MS;
  }

  /** Loads a clip ahead of its moment. That takes no audio from other apps. */
  prepare(clip: Clip): AudioPlayer {
    const known = this.players.get(clip);
    if (known) return known;
    const player = createAudioPlayer(files[clip], { updateInterval: REPORT_MS });
    player.addListener('playbackStatusUpdate', ({ error }) => {
      if (error) this.failed.add(clip);
      if (error && clip !== 'hush') this.onError(error);
      // After a call, iOS resumes whatever was playing, even a clip that has been stopped since.
      if (!this.started.has(clip) && player.playing) player.pause();
      this.measureLag(clip, player);
      this.pulse.beat();
    });
    this.players.set(clip, player);
    return player;
  }

  /** `isWanted` is asked at the last moment, as seeking takes time. */
  async play(clip: Clip, from: { sec: number; volume: number }, isWanted: () => boolean): Promise<void> {
    // Loading makes a start far later than usual, so such a start is not timed.
    const wasPrepared = this.players.has(clip) && !this.failed.has(clip);
    const player = this.prepare(clip);
    if (this.failed.delete(clip)) player.replace(files[clip]);
    if (player.volume !== from.volume) player.volume = from.volume;
    await player.seekTo(from.sec, 0, 0);
    if (!isWanted()) return;
    this.lastStart = player.playing || !wasPrepared ? null : { clip, at: Date.now(), sec: from.sec };
    this.started.add(clip);
    player.play();
  }

  isSounding(clip: Clip): boolean {
    return this.players.get(clip)?.currentStatus.playing ?? false;
  }

  stop(clip: Clip): void {
    this.started.delete(clip);
    this.players.get(clip)?.pause();
  }

  /** iOS keeps the audio after a playlist pauses, but gives it up when a plain player does. */
  releaseFocus(): void {
    if (Platform.OS === 'ios' && !this.isSounding('hush')) this.prepare('hush').pause();
  }

  private measureLag(clip: Clip, player: AudioPlayer): void {
    const { lastStart } = this;
    if (lastStart?.clip !== clip || !player.playing) return;
    const playedSec = player.currentTime - lastStart.sec;
    if (playedSec < START_LAG.readAtSec) return;
    this.lastStart = null;
    const lagMs = Math.round(Date.now() - lastStart.at - playedSec * 1000);
    if (lagMs >= 0 && lagMs <= START_LAG.longestMs)
      this.lagsMs = [...this.lagsMs, lagMs].slice(-START_LAG.kept);
  }
}
