import type { ReactElement } from 'react';
import { Circle, G, Path, Polyline, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import type { Band } from '@/types/plan';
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
} from './poses';

interface Joints {
  hand: Point;
  head: Point;
  shoulder: Point;
  hip: Point;
  heel: Point;
  toe: Point;
  elbow: Point;
}

function SideFigure({ hand, head, shoulder, hip, heel, toe, elbow }: Joints): ReactElement {
  const { strong, quiet, well } = usePalette();
  const arm = pointsOf(hand, elbow, shoulder);
  return (
    <G stroke={strong}>
      <Polyline points={pointsOf(shoulder, hip)} strokeWidth={12} />
      <Polyline points={pointsOf(hip, jointBetween(hip, heel, LEG_BONE + 0.1, -1), heel)} strokeWidth={7.5} />
      <Polyline points={pointsOf(heel, toe)} strokeWidth={5.5} />
      <Circle cx={head[0]} cy={head[1]} r={HEAD_RADIUS} fill={strong} strokeWidth={0} />
      {/* An outline keeps the arm apart from the head and chest behind it. */}
      <Polyline points={arm} stroke={well} strokeWidth={8} />
      <Polyline points={arm} strokeWidth={5.5} />
      <Circle cx={hand[0]} cy={hand[1]} r={3.5} fill={quiet} stroke={well} />
    </G>
  );
}

const HAND: Point = [56, BAR_Y];

/** The upper body of someone who hangs from the bar, seen from the side. */
function hanging(lift: number): Pick<Joints, 'hand' | 'head' | 'shoulder' | 'elbow'> {
  const shoulder: Point = [47 - 6 * lift, shoulderY(lift) + 1];
  return {
    hand: HAND,
    shoulder,
    head: [shoulder[0] - 5 + 6 * lift, shoulder[1] - 15],
    elbow: jointBetween(HAND, shoulder, ARM_BONE, -1),
  };
}

function BarFrame(): ReactElement {
  const { hairline } = usePalette();
  return <Path d={`M${HAND.join()}H94V${FLOOR_Y}H6`} stroke={hairline} strokeWidth={3} />;
}

export function BoxScene({ lift, isUnderHips }: { lift: number; isUnderHips?: boolean }): ReactElement {
  const { quiet, hairline } = usePalette();
  const boxX = isUnderHips ? 33 : 55;
  const heel: Point = [boxX + 9, BOX_Y - 3.5];
  return (
    <>
      <BarFrame />
      <Rect
        x={boxX}
        y={BOX_Y}
        width={32}
        height={FLOOR_Y - BOX_Y - 1}
        rx={3}
        fill={hairline}
        stroke={quiet}
      />
      <SideFigure
        {...hanging(lift)}
        hip={[isUnderHips ? 32 + 10 * lift : 43 + 4 * lift, shoulderY(lift) + TORSO]}
        heel={heel}
        toe={[heel[0] + 8, heel[1] + 0.5]}
      />
    </>
  );
}

const bandWidths: Record<Band, number> = { thick: 3.6, medium: 2.6, thin: 1.6 };

export function BandScene({ lift, band }: { lift: number; band: Band }): ReactElement {
  const { passed } = usePalette();
  const hipY = shoulderY(lift) + TORSO;
  const [x, y] = [61, hipY + 47];
  return (
    <>
      <BarFrame />
      <SideFigure {...hanging(lift)} hip={[45 - lift, hipY]} heel={[x - 3, y]} toe={[x + 7, y]} />
      <Path
        d={`M58 ${BAR_Y + 3}L${x + 5.5} ${y}a3.5 4 0 0 1 -7 0Z`}
        stroke={passed}
        strokeWidth={bandWidths[band]}
      />
    </>
  );
}

const ROW = { heel: [112, FLOOR_Y - 4.5], hand: [46, 110] } satisfies Record<string, Point>;

/** The body is one straight line, which turns about the heels. */
export function RowScene({ lift }: { lift: number }): ReactElement {
  const { hairline } = usePalette();
  const angle = 0.18 + 0.33 * lift;
  const along = (length: number, aside = 0): Point => [
    ROW.heel[0] - length * Math.cos(angle) + aside * Math.sin(angle),
    ROW.heel[1] - length * Math.sin(angle) - aside * Math.cos(angle),
  ];
  return (
    <>
      <Path d={`M${ROW.hand.join()}V${FLOOR_Y}M6 ${FLOOR_Y}H120`} stroke={hairline} strokeWidth={3} />
      <SideFigure
        hand={ROW.hand}
        head={along(2 * LEG_BONE + TORSO + 15, 1)}
        shoulder={along(2 * LEG_BONE + TORSO)}
        hip={along(2 * LEG_BONE + 0.2)}
        heel={ROW.heel}
        toe={along(-1, 8)}
        elbow={[38.5 + 16 * lift, 127 + 9 * lift]}
      />
    </>
  );
}
