import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Polygon, Polyline, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import {
  ARM_BONE,
  BAR_Y,
  BOX_Y,
  FLOOR_Y,
  HEAD_RADIUS,
  jointBetween,
  LEG_BONE,
  pointsOf,
  shoulderY,
  TORSO,
  type Point,
  type Pose,
} from './poses';

const mirrored = (...points: Point[]): Point[] => points.map(([x, y]) => [100 - x, y]);

/** A trainee at the bar, facing the reader. */
export function FrontScene({ scene, lift, sink = 0, hasBox, isCheered }: Pose): ReactElement {
  const { strong, quiet, hairline, passed } = usePalette();
  const y = shoulderY(lift);
  const [hand, shoulder]: [Point, Point] = [
    [31, BAR_Y],
    [39.5, y],
  ];
  const arm = [hand, jointBetween(hand, shoulder, ARM_BONE, 1), shoulder];
  const hipY = y + sink + TORSO;
  const flank: Point[] = [shoulder, [42.5, y + sink + 13], [44.5, hipY - 7], [44, hipY]];
  const leg: Point[] = [
    [45.3, hipY],
    [45.3, hipY + LEG_BONE],
    [46, hipY + 2 * LEG_BONE],
  ];
  return (
    <>
      {scene === 'closeUp' ? (
        <Line x1={14} x2={86} y1={56.5} y2={56.5} stroke={quiet} strokeWidth={0.6} strokeDasharray="2 2" />
      ) : (
        <Path d={`M6 ${BAR_Y}V${FLOOR_Y}H94V${BAR_Y}`} stroke={hairline} strokeWidth={3} />
      )}
      {hasBox && (
        <Rect
          x={34}
          y={BOX_Y}
          width={32}
          height={FLOOR_Y - BOX_Y - 1}
          rx={3}
          fill={hairline}
          stroke={quiet}
        />
      )}
      <G stroke={strong}>
        <Polyline points={pointsOf(...arm)} strokeWidth={5.5} />
        <Polyline points={pointsOf(...mirrored(...arm))} strokeWidth={5.5} />
        <Polygon
          points={pointsOf([50, y + sink], ...flank, ...mirrored(...flank).reverse())}
          fill={strong}
          strokeWidth={4}
        />
        <Polyline points={pointsOf(...leg)} strokeWidth={6.5} />
        <Polyline points={pointsOf(...mirrored(...leg))} strokeWidth={6.5} />
        <Line x1={50} x2={50} y1={y + sink} y2={y + sink - 8} strokeWidth={5} />
        <Circle cx={50} cy={y + sink - 13} r={HEAD_RADIUS} fill={strong} strokeWidth={0} />
      </G>
      <Line x1={6} x2={94} y1={BAR_Y} y2={BAR_Y} stroke={quiet} strokeWidth={3} />
      {isCheered && <Path d="M36 22l-9-3M39 14l-6-5M64 22l9-3M61 14l6-5" stroke={passed} strokeWidth={2.5} />}
    </>
  );
}
