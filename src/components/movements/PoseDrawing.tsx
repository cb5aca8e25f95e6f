import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Polygon, Polyline, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import {
  ARM_BONE,
  BAR_Y,
  BOX_Y,
  FLOOR_Y,
  jointBetween,
  LEG_BONE,
  shoulderY,
  TORSO,
  type Point,
  type Pose,
} from './poses';

const HEAD_RADIUS = 7.5;
const pointsOf = (...points: Point[]): string => points.map((point) => point.join()).join(' ');
const mirrored = (...points: Point[]): Point[] => points.map(([x, y]) => [100 - x, y]);

function FromFront({ lift, sink = 0, ink }: Pose & { ink: string }): ReactElement {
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
    <G stroke={ink} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Polyline points={pointsOf(...arm)} strokeWidth={5.5} />
      <Polyline points={pointsOf(...mirrored(...arm))} strokeWidth={5.5} />
      <Polygon
        points={pointsOf([50, y + sink], ...flank, ...mirrored(...flank).reverse())}
        fill={ink}
        strokeWidth={4}
      />
      <Polyline points={pointsOf(...leg)} strokeWidth={6.5} />
      <Polyline points={pointsOf(...mirrored(...leg))} strokeWidth={6.5} />
      <Line x1={50} x2={50} y1={y + sink} y2={y + sink - 8} strokeWidth={5} />
      <Circle cx={50} cy={y + sink - 13} r={HEAD_RADIUS} fill={ink} strokeWidth={0} />
    </G>
  );
}

function FromSide({ lift, ink, paper }: Pose & { ink: string; paper: string }): ReactElement {
  const y = shoulderY(lift);
  const hand: Point = [54, BAR_Y];
  const shoulder: Point = [45 - 6 * lift, y + 1];
  const hip: Point = [42 + 4 * lift, y + TORSO];
  const heel: Point = [64, BOX_Y - 3.5];
  const arm = pointsOf(hand, jointBetween(hand, shoulder, ARM_BONE, -1), shoulder);
  return (
    <G stroke={ink} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Polyline points={pointsOf(shoulder, hip)} strokeWidth={12} />
      <Polyline
        points={pointsOf(hip, jointBetween(hip, heel, LEG_BONE + 1, -1), heel, [72, heel[1]])}
        strokeWidth={7}
      />
      <Circle cx={shoulder[0] - 6 + 7 * lift} cy={y - 14} r={HEAD_RADIUS} fill={ink} strokeWidth={0} />
      {/* An outline keeps the arm apart from the head and chest behind it. */}
      <Polyline points={arm} stroke={paper} strokeWidth={8} />
      <Polyline points={arm} strokeWidth={5.5} />
    </G>
  );
}

/** A figure at the bar, drawn for a `well` background. */
export function PoseDrawing({ pose, height }: { pose: Pose; height: number }): ReactElement {
  const { strong, quiet, hairline, well, passed } = usePalette();
  const { view, hasBox, arrow, sink } = pose;
  const isFront = view === 'front';
  // The shoulder blades move too little to see from a distance.
  const isCloseUp = sink !== undefined;
  return (
    <Svg width="100%" height={height} viewBox={isCloseUp ? '10 22 80 92' : '0 8 100 158'}>
      <G stroke={hairline} strokeWidth={3} strokeLinecap="round">
        <Line x1={2} x2={98} y1={FLOOR_Y} y2={FLOOR_Y} />
        {!isCloseUp &&
          (isFront ? [6, 94] : []).map((x) => <Line key={x} x1={x} x2={x} y1={BAR_Y} y2={FLOOR_Y} />)}
        {!isFront && <Polyline points={pointsOf([54, BAR_Y], [94, BAR_Y], [94, FLOOR_Y])} fill="none" />}
      </G>
      {hasBox && (
        <Rect
          x={isFront ? 34 : 55}
          y={BOX_Y}
          width={32}
          height={FLOOR_Y - BOX_Y - 1}
          rx={3}
          fill={hairline}
          stroke={quiet}
        />
      )}
      {isCloseUp && (
        <Line x1={14} x2={86} y1={56.5} y2={56.5} stroke={quiet} strokeWidth={0.6} strokeDasharray="2 2" />
      )}
      {isFront ? <FromFront {...pose} ink={strong} /> : <FromSide {...pose} ink={strong} paper={well} />}
      {isFront ? (
        <Line x1={6} x2={94} y1={BAR_Y} y2={BAR_Y} stroke={quiet} strokeWidth={3} strokeLinecap="round" />
      ) : (
        <Circle cx={54} cy={BAR_Y} r={3.5} fill={quiet} stroke={well} />
      )}
      {pose.isCheered && (
        <Path
          d="M36 22l-9-3M39 14l-6-5M64 22l9-3M61 14l6-5"
          stroke={passed}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      )}
      {arrow && (
        <Path
          d={arrow === 'up' ? 'M20 100V76m-5 6l5-6l5 6' : 'M20 76v24m-5-6l5 6l5-6'}
          fill="none"
          stroke={passed}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
