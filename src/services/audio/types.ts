import type { Queue } from '@/lib/music/queue';
import type { Cue } from '@/types/cue';
import type { PlayerMemory, Shuffle, Track } from '@/types/music';

/** What there is to play, where the player last stood, and how loud. */
export interface MusicSource {
  queue: Queue;
  player: Pick<PlayerMemory, 'mixId' | 'trackId' | 'positionSec' | 'repeat' | 'volume'>;
  /** Any track of the library, since a solo need not be in the queue. */
  trackOf(id: string): Track | undefined;
  /** What even loudness multiplies a track's volume by. */
  volumeFactorOf(id: string): number;
  /** The same for a cue that sounds over the music. */
  cueVolumeFactor: number;
}

/** What the workout asks of the music just now. */
export interface Scene {
  isQuietRest: boolean;
  /** Shown on the lock screen, under the track's title. */
  note: string | null;
  /** When to report `sceneEnded`. */
  endsAt: number | null;
}

export interface CueSchedule {
  /** In order of time. */
  cues: readonly Cue[];
  /** Since when the app has been on screen. Null while it is not. */
  shownAt: number | null;
  /** Whether notifications are allowed, and arrive on time. */
  canAlert: boolean;
  /** A workout with sound is under way, so the count-in is loaded before the first rest needs it. */
  expectsCountIn?: boolean;
}

export interface Playback {
  isPlaying: boolean;
  /** Whole seconds into the track being heard. Null while no track is loaded. */
  positionSec: number | null;
  /** The track on the second player, while the queue waits. */
  soloId: string | null;
}

export interface Place {
  trackId: string | null;
  positionSec: number;
  /** Given when the queue has gone on into a new lap. */
  shuffle?: Shuffle;
}

export type AudioStatus =
  | { type: 'playback'; playback: Playback }
  | { type: 'place'; place: Place }
  /** A call, pulled headphones or the lock screen stopped the music, or has let it go on. */
  | { type: 'interruption'; isOver: boolean }
  | { type: 'trackFailed'; trackId: string }
  | { type: 'filesMissing' }
  | { type: 'lengthFound'; trackId: string; durationSec: number }
  | { type: 'sceneEnded' }
  | { type: 'cueAnnounced'; cue: Cue }
  | { type: 'voice'; hasVoice: boolean }
  | { type: 'failure'; of: 'music' | 'cue'; error: unknown };

export type OnStatus = (status: AudioStatus) => void;
