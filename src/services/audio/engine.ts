import type { MaxEffortTrack } from '@/types/music';
import { AudioMode } from './audioMode';
import { Announcer } from './cues/announcer';
import { Clips } from './cues/clips';
import { Voice } from './cues/voice';
import { Jukebox } from './music/jukebox';
import { Pulse } from './pulse';
import type { CueSchedule, MusicSource, OnStatus, Scene } from './types';

/** Everything that makes a sound. It takes plain commands, and answers through one status callback. */
export class AudioEngine {
  private readonly pulse = new Pulse((now) => this.advance(now));
  private readonly jukebox: Jukebox;
  private readonly announcer: Announcer;
  private scene: Scene = { isQuietRest: false, note: null, endsAt: null };

  constructor(private readonly onStatus: OnStatus) {
    const { pulse } = this;
    const mode = new AudioMode();
    const clips = new Clips(pulse, (error) => onStatus({ type: 'failure', of: 'cue', error }));
    this.jukebox = new Jukebox({ pulse, mode, onStatus, releaseFocus: () => clips.releaseFocus() });
    const voice = new Voice((hasVoice) => onStatus({ type: 'voice', hasVoice }));
    this.announcer = new Announcer({ pulse, mode, clips, voice, onStatus, music: this.jukebox });
  }

  setMusic(source: MusicSource): void {
    this.jukebox.setSource(source);
    this.pulse.beat();
  }

  setScene(scene: Scene): void {
    this.scene = scene;
    this.pulse.beat();
  }

  play(): void {
    this.jukebox.play();
  }

  pause(): void {
    this.jukebox.pause();
  }

  skip(direction: 1 | -1): void {
    this.jukebox.skip(direction);
  }

  choose(trackId: string): void {
    this.jukebox.choose(trackId);
  }

  seek(positionSec: number): void {
    this.jukebox.seek(positionSec);
  }

  /** Plays one track from a point while the queue waits. Null goes back to the queue. */
  solo(track: MaxEffortTrack | null): void {
    this.jukebox.setSolo(track);
  }

  /** Fades the music out and pauses it, or calls that off. */
  fadeOut(isFading: boolean): void {
    this.jukebox.fadeOut(isFading);
    this.pulse.beat();
  }

  /** Reports the exact place in the queue, for when the app may be closed. */
  reportPlace(): void {
    this.jukebox.reportPlace();
  }

  stop(): void {
    this.jukebox.stop();
  }

  /** Replaces the cues to come. One that is sounding stops, unless it is still among them. */
  cue(schedule: CueSchedule): void {
    this.announcer.setSchedule(schedule);
    this.pulse.beat();
  }

  /** Speaks now, unless a scheduled cue is sounding. */
  say(words: string): void {
    this.announcer.say(words, Date.now());
    this.pulse.beat();
  }

  /** Cuts off what `say` began. */
  stopSaying(): void {
    this.announcer.dropRemark();
    this.pulse.beat();
  }

  private advance(now: number): void {
    const { endsAt } = this.scene;
    if (endsAt !== null && now < endsAt) this.pulse.wakeAt(endsAt);
    else if (endsAt !== null) {
      // These reports are the store's only clock on a locked phone. It answers with the next scene.
      this.scene = { ...this.scene, endsAt: null };
      this.onStatus({ type: 'sceneEnded' });
    }
    this.announcer.advance(now);
    this.jukebox.advance(now, { ...this.scene, isUnderCue: this.announcer.hasFloor });
  }
}
