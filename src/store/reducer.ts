import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { emptyData } from '@/db/layout';
import { sortByStart } from '@/lib/records';
import type { StoredData } from '@/types/storedData';
import { alertsSlice } from './alerts/slice';
import { appRules, appSlice } from './app/slice';
import { backupRules, backupSlice } from './backup/slice';
import { coachRules } from './coach/rules';
import { customPlanRules } from './customPlans/rules';
import type { DataRule } from './defineRules';
import { dropboxSlice } from './dropbox/slice';
import { dataOpened, dataReplaced, historyLoaded } from './events';
import { handsFreeRules } from './handsFree/rules';
import { historyRules } from './history/rules';
import { levelRules } from './levels/rules';
import { libraryRules } from './library/rules';
import { librarySlice } from './library/slice';
import { lockRules, lockSlice } from './lock/slice';
import { musicRules, musicSlice } from './music/slice';
import { profileRules } from './profile/rules';
import { reminderRules } from './reminders/rules';
import { remindersSlice } from './reminders/slice';
import { watchRules, watchSlice } from './watch/slice';
import { workoutRules } from './workout/rules';

const ruleSets = [
  appRules,
  backupRules,
  coachRules,
  customPlanRules,
  handsFreeRules,
  historyRules,
  levelRules,
  libraryRules,
  lockRules,
  musicRules,
  profileRules,
  reminderRules,
  watchRules,
  workoutRules,
];
const rules = new Map<string, DataRule>(ruleSets.flatMap(({ byType }) => Object.entries(byType)));

/** A record that was changed while history loaded outranks its stored copy. */
function joined<T extends { id: string }>(older: T[], current: T[]): T[] {
  const currentIds = new Set(current.map(({ id }) => id));
  return [...older.filter(({ id }) => !currentIds.has(id)), ...current];
}

function dataReducer(data: StoredData = emptyData, action: UnknownAction): StoredData {
  if (dataOpened.match(action)) return action.payload;
  if (dataReplaced.match(action)) return action.payload.data;
  if (historyLoaded.match(action)) {
    const { sessions, plans } = action.payload;
    return {
      ...data,
      sessions: sortByStart(joined(sessions, data.sessions)),
      plans: joined(plans, data.plans),
    };
  }
  const change = rules.get(action.type)?.(data, action.payload as never) ?? {};
  const changed = Object.entries(change).some(([name, value]) => data[name as keyof StoredData] !== value);
  return changed ? { ...data, ...change } : data;
}

/** `data` is saved. The slices last only until the app closes. */
export const rootReducer = combineSlices(
  { data: dataReducer },
  appSlice,
  alertsSlice,
  backupSlice,
  librarySlice,
  dropboxSlice,
  lockSlice,
  musicSlice,
  remindersSlice,
  watchSlice,
);
