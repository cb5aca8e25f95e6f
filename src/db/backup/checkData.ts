import { indexOfDay } from '@/training/planDay';
import type { Plan } from '@/types/plan';
import type { LiveWorkout } from '@/types/workout';
import { checkUniqueIds } from './checkLists';
import { refuse } from './faults';
import type { FileData, FileSession } from './parseParts';
import { totalsFault } from './totals';

// What no single record's schema can see. Each check throws at the first fault.

type Path = PropertyKey[];

const [EARLIEST, LATEST] = [Date.UTC(1900, 0), Date.UTC(2200, 0)];

const TIME_FIELD = /^at$|At$|^localDate$/;

/** Finds times by their names, at any depth, so that a new field needs no check of its own. */
function checkTimes(record: object, path: Path): void {
  for (const [field, value] of Array.isArray(record) ? record.entries() : Object.entries(record)) {
    if (value === null || value === undefined) continue;
    if (typeof value === 'object') checkTimes(value, [...path, field]);
    else if (typeof field === 'string' && TIME_FIELD.test(field)) {
      const time = typeof value === 'string' ? Date.parse(value) : value;
      if (!(time >= EARLIEST && time < LATEST)) refuse([...path, field], 'must be between 1900 and 2199');
    }
  }
}

/** The app goes on counting from these, so they must stay far below the largest exact number. */
const MAX_COUNT = 1_000_000;

function checkCounts(path: Path, counts: Record<string, number | undefined>): void {
  for (const [field, count = 0] of Object.entries(counts)) {
    if (count > MAX_COUNT) refuse([...path, field], `must be at most ${MAX_COUNT}`);
  }
}

function checkPlan(plan: Plan, path: Path): void {
  plan.days.forEach((day, index) => {
    const at = [...path, 'days', index];
    if (day.week > plan.weeks || day.day > plan.daysPerWeek)
      refuse(at, "lies outside the plan's weeks and days");
    if (indexOfDay(plan, day) !== index) refuse(at, 'has the same week and day as an earlier one');
    if (day.movements && day.movements.length !== day.sets.length)
      refuse(at, 'must have one movement for each set');
  });
}

function checkSession({ startedAt, endedAt, sets, ...session }: FileSession, path: Path): void {
  if (endedAt !== null && Date.parse(endedAt) < Date.parse(startedAt)) refuse(path, 'ends before it starts');
  if (new Set(sets.map(({ index }) => index)).size < sets.length)
    refuse(path, 'has two sets with the same index');
  checkCounts(path, { sequence: session.sequence });
  const fault = session.state === 'done' && totalsFault({ ...session, sets });
  if (fault) refuse(path, fault);
}

function checkUnfinished({ sets, day }: LiveWorkout, path: Path): void {
  if (sets.length === day.sets.length) refuse(path, 'has no set left to do');
}

export function checkData(data: FileData): void {
  const { plans, enrollments, sessions, liveWorkout, reopenPoint } = data;
  checkTimes(data, []);
  // Again, because a migration can change a plan's id.
  checkUniqueIds('plans', plans);
  const enrollmentIds = new Set(enrollments.map(({ id }) => id));
  const plansById = new Map(plans.map((plan) => [plan.id, plan]));
  const planOf = ({ planId }: { planId: string }, path: Path): Plan =>
    plansById.get(planId) ?? refuse(path, 'names a plan that is not in the file');

  plans.forEach((plan, index) => checkPlan(plan, ['plans', index]));

  const firstActive = enrollments.find(({ status }) => status === 'active');
  enrollments.forEach((enrollment, index) => {
    const { currentWeek: week, currentDay: day } = enrollment;
    const path = ['enrollments', index];
    const plan = planOf(enrollment, path);
    checkCounts(path, { workoutCount: enrollment.workoutCount });
    if (enrollment.status !== 'active') return;
    if (enrollment !== firstActive) refuse(path, 'is active, and so is an earlier one');
    if (indexOfDay(plan, { week, day }) < 0)
      refuse(path, `is at week ${week}, day ${day}, which its plan lacks`);
  });

  sessions.forEach((session, index) => {
    const path = ['sessions', index];
    planOf(session, path);
    checkSession(session, path);
    if (session.enrollmentId && !enrollmentIds.has(session.enrollmentId)) {
      refuse(path, 'names an enrollment that is not in the file');
    }
  });

  if (liveWorkout) {
    planOf(liveWorkout, ['liveWorkout']);
    checkUnfinished(liveWorkout, ['liveWorkout']);
  }
  if (reopenPoint) checkUnfinished(reopenPoint.workout, ['reopenPoint', 'workout']);
}
