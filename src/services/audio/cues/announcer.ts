import { Platform } from 'react-native';
import type { Cue } from '@/types/cue';
import type { AudioMode, Purpose } from '../audioMode';
import type { CueSchedule } from '../types';
import { CueRun, leadMs, type CueOutput } from './cueRun';

/** Closer to its moment than this, a notification cannot be called off in time. */
const TOO_LATE_MS = 300;

/** The music stays dipped between cues that are closer than this, as in a count of seconds. */
const HOLD_MS = 1500;

const REMARK_STALE_MS = 2000;

interface Parts extends Omit<CueOutput, 'takeFloor'> {
  mode: AudioMode;
  music: {
    isPlaying: boolean;
    /** What the loaded music needs the audio for. Null if none is loaded. */
    purpose: Purpose | null;
    cueVolume: number;
  };
}

/** Plays the cues one at a time, and decides whether a cue or its notification announces a moment. */
export class Announcer {
  /** The music is dipped. */
  hasFloor = false;
  private schedule: CueSchedule = { cues: [], shownAt: null, canAlert: false };
  /** Words from `say`, which give way to any scheduled cue. */
  private remark: Cue | null = null;
  private run: CueRun | null = null;
  private lastAnnouncedId: string | undefined;

  constructor(private readonly parts: Parts) {}

  setSchedule(schedule: CueSchedule): void {
    const { clips, voice } = this.parts;
    this.schedule = schedule;
    if (schedule.expectsCountIn || schedule.cues.some(({ countsIn }) => countsIn)) clips.prepare('countIn');
    if (schedule.cues.some(({ words }) => words)) voice.prepare();
  }

  say(words: string, now: number): void {
    if (this.run?.isOver === false && this.run.cue !== this.remark) return;
    this.remark = { id: `remark@${now}`, at: now, until: now + REMARK_STALE_MS, words };
  }

  dropRemark(): void {
    this.remark = null;
  }

  advance(now: number): void {
    if (this.run && !this.mayGoOn(this.run, now)) this.run.end();
    if (this.run?.isOver) this.run = null;

    const coming = this.schedule.cues.filter((cue) => this.mayStart(cue, now));
    const startOf = (cue: Cue): number => cue.at - leadMs(cue, this.hasFloor);
    const due = coming.filter((cue) => startOf(cue) <= now).at(-1);
    const remark = !this.run && this.remark && this.mayStart(this.remark, now) ? this.remark : undefined;
    const starting = due ?? remark;
    if (due) this.remark = null;
    if (starting) {
      this.run?.end();
      this.run = new CueRun(starting, { ...this.parts, takeFloor: () => this.takeFloor() });
    }
    this.run?.advance(now);
    if (this.run?.hasAnnounced) this.lastAnnouncedId = this.run.cue.id;
    if (this.run?.isOver && this.run.cue === this.remark) this.remark = null;

    const nextAt = Math.min(...coming.map(startOf).filter((at) => at > now));
    if (nextAt < Infinity) this.parts.pulse.wakeAt(nextAt);
    if (this.run?.isOver !== false && nextAt - now > HOLD_MS) this.yieldFloor();
  }

  /** A hidden browser tab keeps its timers. A locked phone has pulses only while the music plays. */
  private get hasPulses(): boolean {
    return this.schedule.shownAt !== null || this.parts.music.isPlaying || Platform.OS === 'web';
  }

  private isLeftToAlert(cue: Cue, now: number): boolean {
    const { shownAt, canAlert } = this.schedule;
    if (!cue.hasAlert) return false;
    // A moment that passed while the app was away or closed was the notification's to announce.
    if (shownAt !== null) return cue.at < shownAt;
    if (!canAlert) return false;
    // The notification vibrates more surely than a locked app can.
    const isAudible = cue.countsIn || cue.words !== undefined;
    return !(this.parts.music.isPlaying && isAudible && cue.at - now > TOO_LATE_MS);
  }

  private mayStart(cue: Cue, now: number): boolean {
    const current = this.run?.cue;
    if (current && current !== this.remark && cue.at <= current.at) return false;
    const isSpent = cue.isAnnounced || cue.id === this.lastAnnouncedId || now > cue.until;
    return !isSpent && this.hasPulses && !this.isLeftToAlert(cue, now);
  }

  private mayGoOn({ cue, hasAnnounced }: CueRun, now: number): boolean {
    if (cue !== this.remark && !this.schedule.cues.some(({ id }) => id === cue.id)) return false;
    return hasAnnounced || (now <= cue.until && this.hasPulses && !this.isLeftToAlert(cue, now));
  }

  private async takeFloor(): Promise<number> {
    const { mode, music } = this.parts;
    this.hasFloor = true;
    await mode.claim((music.isPlaying && music.purpose) || 'cue');
    return music.isPlaying ? music.cueVolume : 1;
  }

  private yieldFloor(): void {
    const { mode, music, clips, onStatus } = this.parts;
    if (!this.hasFloor) return;
    this.hasFloor = false;
    clips.stop('hush');
    if (music.purpose)
      mode.claimSoon(music.purpose, (error) => onStatus({ type: 'failure', of: 'music', error }));
  }
}
