import { countOf } from '@/lib/text';
import { namedWork, spokenSet, spokenTarget } from '../sound/phrases';
import { setTitle } from '../wording';
import { countedWords, stageAt, stageLeftSec, stagesOf, type HandsFreeWorkout, type Stage } from './timeline';

// What a hands-free workout says, and when.

const WARNING_SEC = 15;

/** A phrase is left out unless it has this long to itself. */
const PHRASE_MS = 4000;

const WARM_UP_STEPS = [
  { atMs: 0, words: 'Arm circles' },
  { atMs: 30_000, words: 'A relaxed hang' },
  { atMs: 55_000, words: 'A few shrugs on the bar' },
];

export interface Moment {
  kind: 'advice' | 'setStart' | 'count' | 'setEnd';
  atMs: number;
  words: string;
  /** The notification that announces it where no cue can. */
  alert?: { title: string; body: string };
}

/** What to do at this point of the warm-up. */
export const warmUpStep = (positionMs: number): string =>
  WARM_UP_STEPS.filter(({ atMs }) => atMs <= positionMs).at(-1)?.words ?? '';

function beforeSet({ day }: HandsFreeWorkout, { kind, set, startMs, endMs }: Stage): Moment[] {
  const warningMs = endMs - WARNING_SEC * 1000;
  // Fitting a band takes longer than the warning leaves.
  const band = set.movement === 'band' && day.band ? ` Get the ${day.band} band ready.` : '';
  const opening: Moment =
    kind === 'rest'
      ? { kind: 'setEnd', atMs: startMs, words: `Rest, ${day.restSec} seconds.${band}` }
      : {
          kind: 'advice',
          atMs: 0,
          words: `Week ${day.week}, day ${day.day}. Warm up with arm circles.${band}`,
        };
  const steps = (kind === 'warmUp' ? WARM_UP_STEPS.slice(1) : [])
    .filter(({ atMs }) => atMs + PHRASE_MS <= warningMs)
    .map(({ atMs, words }): Moment => ({ kind: 'advice', atMs, words: `Now ${words.toLowerCase()}.` }));
  const warning: Moment = {
    kind: 'advice',
    atMs: warningMs,
    words: `${WARNING_SEC} seconds. ${spokenSet(set, namedWork)}.`,
  };
  return [opening, ...steps, ...(warningMs >= startMs + PHRASE_MS ? [warning] : [])];
}

function duringSet({ day }: HandsFreeWorkout, { set, startMs }: Stage): Moment[] {
  const start: Moment = {
    kind: 'setStart',
    atMs: startMs,
    words: `Go. ${spokenTarget(set)}.`,
    alert: { title: 'Go', body: setTitle(set, day.sets.length) },
  };
  // The count's last word is "Done", which the start of the rest says better.
  const count = countedWords(day, set).slice(0, -1);
  return [start, ...count.map(({ atMs, words }): Moment => ({ kind: 'count', atMs: startMs + atMs, words }))];
}

/** In order of time. A stage that was cut short loses the moments that no longer fit. */
export function momentsOf(workout: HandsFreeWorkout): Moment[] {
  const stages = stagesOf(workout);
  const during = stages.flatMap((stage) =>
    (stage.kind === 'set' ? duringSet : beforeSet)(workout, stage).filter(({ atMs }) => atMs < stage.endMs),
  );
  const closing: Moment = {
    kind: 'setEnd',
    atMs: stages.at(-1)?.endMs ?? 0,
    words: 'The workout is over. Confirm your reps to save it.',
    alert: { title: 'The workout is over', body: 'Confirm your reps to save it.' },
  };
  return [...during, closing];
}

/** Where things stand, for a trainee who comes back from a pause. */
export function resumeWords(workout: HandsFreeWorkout, now: number): string | undefined {
  const stage = stageAt(workout, now);
  if (!stage) return undefined;
  if (stage.kind === 'set') return `Resuming. ${spokenSet(stage.set)}.`;
  return `Resuming. Set ${stage.set.index + 1} in ${countOf(stageLeftSec(workout, now), 'second')}.`;
}

interface SetAlert {
  /** Its place among the workout's alerts, which stays the same when it moves. */
  slot: number;
  atMs: number;
  title: string;
  body: string;
}

/** The notifications for all moments that no cue has announced. None while paused. */
export function alertsDue(workout: HandsFreeWorkout): SetAlert[] {
  const { pause, announcedMs } = workout.handsFree;
  const alerts = momentsOf(workout).flatMap(({ atMs, alert }) => (alert ? { atMs, ...alert } : []));
  return alerts.map((alert, slot) => ({ ...alert, slot })).filter(({ atMs }) => !pause && atMs > announcedMs);
}
