import { handsFreeStarted } from '@/store/handsFree/rules';
import * as prediction from '@/training/coach/prediction';
import { stageAt, stagesOf, timeOf } from '@/training/handsFree/timeline';
import { centre } from '../fakes/expo-notifications';
import { traineeWithDay } from '../shortDay';
import { listenFor, songs, trainee } from './listening';

// The last set's words and window follow this number, which is the coach's to test.
jest.spyOn(prediction, 'numberToBeat').mockReturnValue(8);

/** A trainee who has just pressed Start hands-free. */
export async function handsFree({
  music = false,
  day = {},
  files = songs('A'),
  before = async (_app) => {},
  ...rest
} = {}) {
  const app = await trainee({ files, data: traineeWithDay(day), ...rest });
  await before(app);
  if (music) await app.play();
  const startedAt = Date.now();
  await app.do(handsFreeStarted({ id: 'workout', now: startedAt }));
  const workout = () => app.state.data.liveWorkout as any;
  return {
    app,
    workout,
    stage: () => stageAt(workout(), Date.now()),
    secondOf: (at: number) => (at - startedAt) / 1000,
    /** Listens until this many seconds after the start of a stage. The number after the last is the end. */
    until(stageNumber: number, seconds = 0, eachStep?) {
      const positionMs = stagesOf(workout())[stageNumber - 1].endMs;
      return listenFor((timeOf(workout(), positionMs) - Date.now()) / 1000 + seconds, eachStep);
    },
  };
}

export const setAlertsRung = () =>
  centre.delivered.filter(
    ({ identifier, sounds, vibrates }) => identifier.startsWith('set-') && (sounds || vibrates),
  );
