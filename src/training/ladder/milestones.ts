import { countOf } from '@/lib/text';
import { bandSchema, type Band, type Movement, type Setup } from '@/types/plan';
import { bandsOf, FIRST_LOWER_SEC, HANG_SEC } from './ladder';
import type { LadderBests } from './progress';
import type { Check } from './tryOut';

export interface Milestone {
  /** Milestones of one kind are ever harder marks in the same movement. */
  kind: Movement | 'hang';
  label: string;
  isDone: boolean;
  /** Set while the milestone waits for the trainee's word, and is safe to try. */
  check?: Check;
}

const units = { assisted: 'foot-assisted rep', scapular: 'scapular pull', row: 'row' };

/** How milestones and steps are worded. */
export const marks = {
  hang: `Hang for ${HANG_SEC} seconds`,
  reps: (key: keyof typeof units, count: number): string => countOf(count, units[key]),
  lower: (seconds: number): string => `Lower yourself for ${seconds} seconds`,
  band: (band: Band, count: number): string => `${countOf(count, 'rep')} with the ${band} band`,
};

/** The milestones to a first pull-up, in the order that most people take them. The last is the pull-up itself. */
export function milestonesToFirstPullUp(bests: LadderBests, setup: Setup): Milestone[] {
  const reps = (key: 'assisted' | 'scapular' | 'row', count: number): Milestone => ({
    kind: key,
    label: marks.reps(key, count),
    isDone: bests[key] >= count,
  });
  const lower = (seconds: number): Milestone => ({
    kind: 'negative',
    label: marks.lower(seconds),
    isDone: bests.lowerSec >= seconds,
  });
  const withBand = (band: Band, count: number): Milestone[] => {
    const asThin = bandSchema.options.slice(bandSchema.options.indexOf(band));
    const isDone = asThin.some((option) => bests.bands[option] >= count);
    return bandsOf(setup).includes(band) ? [{ kind: 'band', label: marks.band(band, count), isDone }] : [];
  };
  const rows = (count: number): Milestone[] => (setup.hasLowBar ? [reps('row', count)] : []);
  // Band-assisted sets take the place of most foot-assisted ones, whose marks would then never be reached.
  const usesBand = bandsOf(setup).some((band) => bests.bands[band] > 0);
  const withFeet = (count: number): Milestone[] =>
    usesBand && bests.assisted < count ? [] : [reps('assisted', count)];
  const { canHang, canLower } = setup;
  return [
    {
      kind: 'hang',
      label: marks.hang,
      isDone: canHang,
      ...(!canHang && { check: 'canHang' }),
    },
    ...withFeet(6),
    reps('scapular', 5),
    ...rows(7),
    { ...lower(FIRST_LOWER_SEC), isDone: canLower, ...(canHang && !canLower && { check: 'canLower' }) },
    ...withBand('thick', 5),
    ...withFeet(9),
    lower(4),
    ...rows(10),
    ...withBand('medium', 5),
    ...withFeet(12),
    lower(5),
    reps('scapular', 8),
    ...rows(13),
    lower(6),
    ...withBand('thin', 2),
    ...withFeet(15),
    lower(8),
    ...withBand('thin', 5),
    lower(10),
    { kind: 'pullup', label: 'One strict pull-up', isDone: false },
  ];
}

/** The next milestone of each kind. One that waits only for a try comes first. */
export function comingMilestones(milestones: Milestone[]): Milestone[] {
  const coming = milestones.filter(({ isDone }) => !isDone);
  const next = coming.filter((milestone) => coming.find(({ kind }) => kind === milestone.kind) === milestone);
  return [...next.filter(({ check }) => check), ...next.filter(({ check }) => !check)];
}
