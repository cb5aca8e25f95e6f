/**
 * The engine's clock. Timers stop on a locked phone but a playing player still reports, so every report
 * is a pulse, and all timed work is worked out afresh from the time on each one.
 */
export class Pulse {
  private alarm: { at: number; timer: ReturnType<typeof setTimeout> } | null = null;
  private isBeating = false;
  private isOwed = false;

  constructor(private readonly onPulse: (now: number) => void) {}

  /** A pulse that is caused by another follows it, so the work is never entered twice. */
  beat(): void {
    this.isOwed = true;
    if (this.isBeating) return;
    this.isBeating = true;
    try {
      while (this.isOwed) {
        this.isOwed = false;
        this.onPulse(Date.now());
      }
    } finally {
      this.isBeating = false;
    }
  }

  /** Asks for a pulse no later than this time. It does not come on a locked phone. */
  wakeAt(at: number): void {
    const now = Date.now();
    if (this.alarm && this.alarm.at > now && this.alarm.at <= at) return;
    clearTimeout(this.alarm?.timer);
    const timer = setTimeout(() => {
      this.alarm = null;
      this.beat();
    }, at - now);
    this.alarm = { at, timer };
  }
}
