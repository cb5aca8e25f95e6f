import { bandSchema, type Band, type Movement, type Setup } from '@/types/plan';
import { bandsOf, FIRST_LOWER_SEC, HANG_SEC } from './ladder';
import type { LadderBests } from './progress';

/** An answer that the trainee can confirm by trying it. */
export type Check = 'canHang' | 'canLower';

export interface Step {
  /** Steps of one kind are ever harder marks in the same movement. */
  kind: Movement | 'hang';
  label: string;
  isDone: boolean;
  /** Set while the step waits for the trainee's word, and is safe to try. */
  check?: Check;
}

const plurals = { assisted: 'foot-assisted reps', scapular: 'scapular pulls', row: 'rows' };

/** The steps to a first pull-up, in the order that most people take them. The last is the pull-up itself. */
export function stepsToFirstPullUp(bests: LadderBests, setup: Setup): Step[] {
  const reps = (key: 'assisted' | 'scapular' | 'row', count: number): Step => ({
    kind: key,
    label: `${count} ${plurals[key]}`,
    isDone: bests[key] >= count,
  });
  const lower = (seconds: number): Step => ({
    kind: 'negative',
    label: `Lower yourself for ${seconds} seconds`,
    isDone: bests.lowerSec >= seconds,
  });
  const withBand = (band: Band, count: number): Step[] => {
    const asThin = bandSchema.options.slice(bandSchema.options.indexOf(band));
    const isDone = asThin.some((option) => bests.bands[option] >= count);
    return bandsOf(setup).includes(band)
      ? [{ kind: 'band', label: `${count} reps with the ${band} band`, isDone }]
      : [];
  };
  const rows = (count: number): Step[] => (setup.hasLowBar ? [reps('row', count)] : []);
  const { canHang, canLower } = setup;
  return [
    {
      kind: 'hang',
      label: `Hang for ${HANG_SEC} seconds`,
      isDone: canHang,
      ...(!canHang && { check: 'canHang' }),
    },
    reps('assisted', 6),
    reps('scapular', 5),
    ...rows(7),
    { ...lower(FIRST_LOWER_SEC), isDone: canLower, ...(canHang && !canLower && { check: 'canLower' }) },
    ...withBand('thick', 5),
    reps('assisted', 9),
    lower(4),
    ...rows(10),
    ...withBand('medium', 5),
    reps('assisted', 12),
    lower(5),
    reps('scapular', 8),
    ...rows(13),
    lower(6),
    ...withBand('thin', 2),
    reps('assisted', 15),
    lower(8),
    ...withBand('thin', 5),
    lower(10),
    { kind: 'pullup', label: 'One strict pull-up', isDone: false },
  ];
}

/** The hardest step that is done, and the next to come, of each kind. */
export function frontier(steps: Step[]): { done: Step[]; coming: Step[] } {
  const [done, coming] = [steps.filter(({ isDone }) => isDone), steps.filter(({ isDone }) => !isDone)];
  return {
    done: done.filter((step) => done.findLast(({ kind }) => kind === step.kind) === step),
    coming: coming.filter((step) => coming.find(({ kind }) => kind === step.kind) === step),
  };
}
