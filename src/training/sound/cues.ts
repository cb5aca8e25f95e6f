import type { Cue } from '@/types/cue';
import type { SoundSettings } from '@/types/music';
import type { LiveWorkout } from '@/types/workout';
import { momentsOf } from '../handsFree/script';
import { isHandsFree, timeOf, type HandsFreeWorkout } from '../handsFree/timeline';
import { upcomingSet } from '../liveWorkout';
import { COUNT_STALE_MS, loweringWords } from './loweringWords';
import { spokenSet } from './phrases';

/** A slow tab still chimes for a rest's end this late. */
const REST_END_STALE_MS = 7000;
const PHRASE_STALE_MS = 2000;

type Switches = Pick<SoundSettings, 'sound' | 'voice' | 'vibration'>;

/** The end of the rest in a workout that is logged by hand. */
function restCues(workout: LiveWorkout, switches: Switches): Cue[] {
  const [{ rest }, next] = [workout, upcomingSet(workout)];
  if (!rest || !next) return [];
  return [
    {
      id: `rest@${rest.endsAt}`,
      at: rest.endsAt,
      until: rest.endsAt + REST_END_STALE_MS,
      countsIn: switches.sound,
      words: switches.voice ? spokenSet(next) : undefined,
      tone: 'chime',
      vibrates: switches.vibration,
      hasAlert: true,
      isAnnounced: rest.announced,
    },
  ];
}

/** Hands-free speaks whatever the Voice switch says, since it is nothing without words. */
function handsFreeCues(workout: HandsFreeWorkout, { sound, vibration }: Switches): Cue[] {
  const { pause, announcedMs } = workout.handsFree;
  if (pause) return [];
  return momentsOf(workout).map(({ kind, atMs, words, alert }) => {
    const at = timeOf(workout, atMs);
    const tones = { setStart: 'chime', setEnd: 'setOver', advice: 'tick', count: 'tick' } as const;
    return {
      id: `${kind}@${at}`,
      at,
      until: at + (kind === 'count' ? COUNT_STALE_MS : PHRASE_STALE_MS),
      countsIn: kind === 'setStart' && sound,
      words,
      tone: tones[kind],
      vibrates: vibration && (kind === 'setStart' || kind === 'setEnd'),
      hasAlert: alert !== undefined,
      isAnnounced: atMs <= announcedMs,
    };
  });
}

export const workoutCues = (workout: LiveWorkout, switches: Switches): Cue[] =>
  isHandsFree(workout) ? handsFreeCues(workout, switches) : restCues(workout, switches);

/** A count of negatives that the trainee started on the workout screen. */
export interface Lowering {
  startedAt: number;
  reps: number;
  lowerSec: number;
}

export function loweringCues({ startedAt, reps, lowerSec }: Lowering, { sound, voice }: Switches): Cue[] {
  if (!sound && !voice) return [];
  return loweringWords(reps, lowerSec).map(({ atMs, words }, index, all) => {
    const at = startedAt + atMs;
    const tone = index === all.length - 1 ? 'setOver' : 'tick';
    return { id: `count@${at}`, at, until: at + COUNT_STALE_MS, words, tone };
  });
}
