import { bandSchema, type Band, type Setup } from '@/types/plan';
import { bandsOf, FIRST_LOWER_SEC, HANG_SEC } from './ladder';
import type { LadderBests } from './progress';

/** An answer that the trainee can confirm by trying it. */
export type Check = 'canHang' | 'canLower';

export interface Step {
  label: string;
  isDone: boolean;
  /** Set while the step waits for the trainee's word, and is safe to try. */
  check?: Check;
}

const BAND_REPS = 5;

/** The steps to a first pull-up, in the order that most people take them. The last is the pull-up itself. */
export function stepsToFirstPullUp(bests: LadderBests, setup: Setup): Step[] {
  const reps = (key: 'assisted' | 'scapular' | 'row', count: number, name: string): Step => ({
    label: `${count} ${name}`,
    isDone: bests[key] >= count,
  });
  const lower = (seconds: number): Step => ({
    label: `Lower yourself for ${seconds} seconds`,
    isDone: bests.lowerSec >= seconds,
  });
  const withBand = (band: Band): Step[] => {
    const asThin = bandSchema.options.slice(bandSchema.options.indexOf(band));
    const isDone = asThin.some((option) => bests.bands[option] >= BAND_REPS);
    return bandsOf(setup).includes(band)
      ? [{ label: `${BAND_REPS} reps with the ${band} band`, isDone }]
      : [];
  };
  const rows = (count: number): Step[] => (setup.hasLowBar ? [reps('row', count, 'rows')] : []);
  const { canHang, canLower } = setup;
  return [
    { label: `Hang for ${HANG_SEC} seconds`, isDone: canHang, ...(!canHang && { check: 'canHang' }) },
    reps('assisted', 6, 'foot-assisted reps'),
    reps('scapular', 5, 'scapular pulls'),
    ...rows(7),
    { ...lower(FIRST_LOWER_SEC), isDone: canLower, ...(canHang && !canLower && { check: 'canLower' }) },
    ...withBand('thick'),
    reps('assisted', 10, 'foot-assisted reps'),
    lower(5),
    reps('scapular', 8, 'scapular pulls'),
    ...withBand('medium'),
    ...rows(12),
    lower(7),
    ...withBand('thin'),
    lower(10),
    { label: 'One strict pull-up', isDone: false },
  ];
}
