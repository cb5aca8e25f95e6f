/**
 * Two readings, in milliseconds. Anyone can set the wall clock. Nobody can set the steady one, but it
 * may pause while the phone sleeps, and starts again from zero after a reboot or a page load.
 */
export interface Clocks {
  wall: number;
  steady: number;
}
