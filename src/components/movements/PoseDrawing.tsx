import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import type { Band } from '@/types/plan';
import { FrontScene } from './FrontScene';
import type { Pose } from './poses';
import { BandScene, BoxScene, RowScene } from './SideScenes';

const WHOLE_SHEET = { viewBox: '0 8 100 158', arrowAt: '20 88' };

/** The shoulder blades move too little to see from a distance, and a row lies along the floor. */
const framings: Partial<Record<Pose['scene'], typeof WHOLE_SHEET>> = {
  closeUp: { viewBox: '10 22 80 92', arrowAt: '20 88' },
  row: { viewBox: '4 84 118 84', arrowAt: '80 108' },
};

/** A trainee in one frame of a movement, drawn for a `well` background. */
export function PoseDrawing({
  pose,
  height,
  band = 'medium',
}: {
  pose: Pose;
  height: number;
  band?: Band;
}): ReactElement {
  const { passed } = usePalette();
  const { scene, lift, arrow } = pose;
  const { viewBox, arrowAt } = framings[scene] ?? WHOLE_SHEET;
  return (
    <Svg width="100%" height={height} viewBox={viewBox}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {(scene === 'front' || scene === 'closeUp') && <FrontScene {...pose} />}
        {scene === 'box' && <BoxScene lift={lift} />}
        {scene === 'standing' && <BoxScene lift={lift} isUnderHips />}
        {scene === 'band' && <BandScene lift={lift} band={band} />}
        {scene === 'row' && <RowScene lift={lift} />}
        {arrow && (
          <Path
            d={`M${arrowAt}${arrow === 'up' ? 'm0 12v-24m-5 6l5-6l5 6' : 'm0 -12v24m-5-6l5 6l5-6'}`}
            stroke={passed}
            strokeWidth={2.5}
          />
        )}
      </G>
    </Svg>
  );
}
