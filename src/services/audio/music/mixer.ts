import { levelAfter, targetLevel, type LevelReasons } from '@/lib/music/level';

/** The longest gap that counts toward a ramp, so that one never starts with a jump. */
const LONGEST_STEP_MS = 250;

/** The share of the trainee's volume that is heard. It follows the clock, so no missed timer leaves a dip. */
export class Mixer {
  level = 1;
  private movedAt = 0;

  /** Moves toward the level that the reasons ask for, and tells whether it is there. Silence needs no ramp. */
  step(now: number, reasons: LevelReasons, isPlaying: boolean): boolean {
    const elapsedMs = Math.min(Math.abs(now - this.movedAt), LONGEST_STEP_MS);
    this.movedAt = now;
    this.level = isPlaying ? levelAfter(this.level, reasons, elapsedMs) : targetLevel(reasons);
    return this.level === targetLevel(reasons);
  }

  riseFromSilence(): void {
    this.level = 0;
  }
}
