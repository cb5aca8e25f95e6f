import type { StoredData } from '@/types/storedData';
import {
  doneWorkoutSchema,
  envelopeSchema,
  messageLimits,
  OLDEST_PROTOCOL_VERSION,
  PROTOCOL_VERSION,
  reportSchema,
  type DoneWorkout,
} from '@/types/watchMessages';
import { toInstant } from '@/lib/calendar';
import { fileSession } from '../progression';
import { sessionFrom } from './doneWorkout';

interface Delivery {
  sentAt: number;
  workouts: DoneWorkout[];
}

const KEPT = 'Its workouts stay on the watch.';
const OUTDATED = 'Update the app on your watch to get your next workouts. Those already done are safe.';

function whyUnreadable(message: unknown): string {
  const version = envelopeSchema.safeParse(message).data?.version ?? PROTOCOL_VERSION;
  if (version > PROTOCOL_VERSION) return 'Update the app on your phone to sync.';
  if (version < OLDEST_PROTOCOL_VERSION) return 'Update the app on your watch to sync.';
  return 'The watch sent a message that cannot be read.';
}

/** Takes what can be read of a report. `problem` tells the trainee about the rest. */
export function readReport(message: unknown): { delivery: Delivery | null; problem: string | null } {
  const report = reportSchema.safeParse(message).data;
  if (!report) return { delivery: null, problem: `${whyUnreadable(message)} ${KEPT}` };

  const results = report.workouts.map((workout) => doneWorkoutSchema.safeParse(workout));
  const delivery = { sentAt: report.sentAt, workouts: results.flatMap(({ data }) => data ?? []) };
  const fault = results.find(({ error }) => error)?.error?.issues[0];
  if (!fault) return { delivery, problem: report.version < PROTOCOL_VERSION ? OUTDATED : null };
  const cause = [...fault.path, fault.message].join(': ');
  return { delivery, problem: `A workout cannot be read, so it stays on the watch (${cause}).` };
}

function withWorkout(data: StoredData, workout: DoneWorkout): StoredData {
  const { receivedIds } = data.watchLink;
  if (receivedIds.includes(workout.id)) return data;

  const session = sessionFrom(workout);
  const isEnrollmentKnown = data.enrollments.some(({ id }) => id === session.enrollmentId);
  return {
    ...data,
    ...fileSession(data, isEnrollmentKnown ? session : { ...session, enrollmentId: null }),
    watchLink: {
      ...data.watchLink,
      receivedIds: [...receivedIds, workout.id].slice(-messageLimits.storedIds),
    },
  };
}

/** Wear OS hands over its last report again at every launch, so a sync is dated by when it was sent. */
function withSyncTime(data: StoredData, sentAt: number, now: number): StoredData {
  const syncedAt = Math.min(sentAt, now);
  const lastSyncAt = Date.parse(data.watchLink.lastSyncAt ?? '');
  if (syncedAt <= lastSyncAt && lastSyncAt <= now) return data;
  return { ...data, watchLink: { ...data.watchLink, lastSyncAt: toInstant(syncedAt) } };
}

/** Needs the whole history. Before onboarding there is no logbook, so the workouts wait on the watch. */
export function mergeDelivery(
  data: StoredData,
  { sentAt, workouts, now }: Delivery & { now: number },
): StoredData {
  return data.profile ? withSyncTime(workouts.reduce(withWorkout, data), sentAt, now) : data;
}
