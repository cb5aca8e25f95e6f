import { canSchedule } from '@/services/reminders';
import { askForAlerts } from '@/store/alerts/access';
import { reminderDeleted, reminderSaved } from '@/store/reminders/rules';
import { reminderProblem } from '@/lib/reminders/problem';
import type { AppThunk } from '@/store/types';
import type { Reminder, ReminderDraft } from '@/types/reminder';
import { showToast } from './overlays';
import { useAppDispatch, useAppSelector } from './useStore';

interface ReminderActions {
  /** Returns the reason if it is refused. */
  save: (draft: ReminderDraft) => string | undefined;
  remove: (reminder: Reminder) => void;
}

const saveUnlessRefused =
  (draft: ReminderDraft): AppThunk<string | undefined> =>
  (dispatch, getState) => {
    const problem = reminderProblem(getState().data.reminders, draft);
    if (!problem) dispatch(reminderSaved(draft));
    return problem;
  };

export function useReminderActions(): ReminderActions {
  const dispatch = useAppDispatch();
  const mayAsk = useAppSelector(({ alerts }) => canSchedule && alerts.access === 'unasked');
  return {
    save(draft) {
      const problem = dispatch(saveUnlessRefused(draft));
      if (!problem && draft.enabled && mayAsk) void dispatch(askForAlerts());
      return problem;
    },
    remove(reminder) {
      dispatch(reminderDeleted(reminder.id));
      const undo = (): void => {
        const problem = dispatch(saveUnlessRefused(reminder));
        if (problem) showToast({ message: problem });
      };
      showToast({
        message: 'Reminder deleted.',
        action: { label: 'Undo', run: undo },
      });
    },
  };
}
