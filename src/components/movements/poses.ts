import type { Exercise } from '@/types/plan';

// The drawings' geometry, on a sheet 100 wide and 166 high.

export type Point = readonly [x: number, y: number];

export interface Pose {
  /** `front` and `closeUp` face the trainee. The others are seen from the side. */
  scene: 'front' | 'closeUp' | 'box' | 'standing' | 'band' | 'row';
  /** From 0 at straight arms to 1 at the top. */
  lift: number;
  /** In a close-up: how far the body has sunk between the shoulders. */
  sink?: number;
  /** From the front: a box to step up from. */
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
export const HEAD_RADIUS = 7.5;

export const shoulderY = (lift: number): number => BAR_Y + 37 - 35 * lift;

export const pointsOf = (...points: Point[]): string => points.map((point) => point.join()).join(' ');

/** The elbow or knee between two ends. `side` picks which way it bends. */
export function jointBetween([ax, ay]: Point, [bx, by]: Point, bone: number, side: 1 | -1): Point {
  const length = Math.hypot(bx - ax, by - ay);
  const bend = (side * Math.sqrt(Math.max(0, bone ** 2 - (length / 2) ** 2))) / length;
  return [(ax + bx) / 2 - (by - ay) * bend, (ay + by) / 2 + (bx - ax) * bend];
}

const ascent = (scene: Pose['scene']): Pose[] => [
  { scene, lift: 0 },
  { scene, lift: 0.5, arrow: 'up' },
  { scene, lift: 1 },
];

export const poses: Record<Exercise, Pose[]> = {
  pullup: ascent('front'),
  negative: [
    { scene: 'front', lift: 1, hasBox: true },
    { scene: 'front', lift: 0.5, arrow: 'down' },
    { scene: 'front', lift: 0 },
  ],
  band: ascent('band'),
  assisted: ascent('box'),
  standing: ascent('standing'),
  row: [
    { scene: 'row', lift: 0 },
    { scene: 'row', lift: 1, arrow: 'up' },
  ],
  scapular: [
    { scene: 'closeUp', lift: 0, sink: 8 },
    { scene: 'closeUp', lift: 0, sink: -2, arrow: 'up' },
  ],
};

/** The one frame that tells a movement apart: the one with its arrow. */
export const keyPose = (movement: Exercise): Pose =>
  poses[movement].find(({ arrow }) => arrow) ?? { scene: 'front', lift: 1 };
