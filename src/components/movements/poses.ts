import type { Movement } from '@/types/plan';

// The drawings' geometry, on a sheet 100 wide and 166 high.

export type Point = readonly [x: number, y: number];

export interface Pose {
  view: 'front' | 'side';
  /** From 0 at straight arms to 1 with the chin over the bar. */
  lift: number;
  /** How far the body has sunk between the shoulders. */
  sink?: number;
  hasBox?: boolean;
  isCheered?: boolean;
  arrow?: 'up' | 'down';
}

export const BAR_Y = 32;
export const BOX_Y = 120;
export const FLOOR_Y = 164;
export const ARM_BONE = 19;
export const LEG_BONE = 25;
export const TORSO = 33;

export const shoulderY = (lift: number): number => BAR_Y + 37 - 35 * lift;

/** The elbow or knee between two ends. `side` picks which way it bends. */
export function jointBetween([ax, ay]: Point, [bx, by]: Point, bone: number, side: 1 | -1): Point {
  const length = Math.hypot(bx - ax, by - ay);
  const bend = (side * Math.sqrt(Math.max(0, bone ** 2 - (length / 2) ** 2))) / length;
  return [(ax + bx) / 2 - (by - ay) * bend, (ay + by) / 2 + (bx - ax) * bend];
}

export const poses: Record<Movement, Pose[]> = {
  pullup: [
    { view: 'front', lift: 0 },
    { view: 'front', lift: 0.5, arrow: 'up' },
    { view: 'front', lift: 1 },
  ],
  negative: [
    { view: 'front', lift: 1, hasBox: true },
    { view: 'front', lift: 0.5, arrow: 'down' },
    { view: 'front', lift: 0 },
  ],
  assisted: [
    { view: 'side', lift: 0, hasBox: true },
    { view: 'side', lift: 0.5, hasBox: true, arrow: 'up' },
    { view: 'side', lift: 1, hasBox: true },
  ],
  band: [
    { view: 'front', lift: 0 },
    { view: 'front', lift: 0.5, arrow: 'up' },
    { view: 'front', lift: 1 },
  ],
  row: [
    { view: 'side', lift: 0 },
    { view: 'side', lift: 1, arrow: 'up' },
  ],
  scapular: [
    { view: 'front', lift: 0, sink: 8 },
    { view: 'front', lift: 0, sink: -2, arrow: 'up' },
  ],
};
