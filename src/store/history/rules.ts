import { editSession, removeSession, undoRemoval } from '@/training/progression';
import { defineRules } from '../defineRules';

export const historyRules = defineRules('history', {
  sessionEdited: editSession,
  sessionRemoved: removeSession,
  removalUndone: undoRemoval,
});

export const { sessionEdited, sessionRemoved, removalUndone } = historyRules.actions;
