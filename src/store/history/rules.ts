import { withRoundEnd } from '@/training/goal/retestRound';
import { correctTest, removeTest, saveTest } from '@/training/maxTests';
import { addPastWorkout, changeDate } from '@/training/pastWorkouts';
import { editSession, removeSession, undoRemoval } from '@/training/progression';
import { defineRules } from '../defineRules';

export const historyRules = defineRules('history', {
  sessionEdited: editSession,
  sessionRemoved: removeSession,
  removalUndone: undoRemoval,
  pastWorkoutAdded: addPastWorkout,
  sessionRedated: changeDate,
  testCorrected: withRoundEnd(correctTest),
  testRemoved: withRoundEnd(removeTest),
  testRestored: withRoundEnd(saveTest),
});

export const {
  sessionEdited,
  sessionRemoved,
  removalUndone,
  pastWorkoutAdded,
  sessionRedated,
  testCorrected,
  testRemoved,
  testRestored,
} = historyRules.actions;
