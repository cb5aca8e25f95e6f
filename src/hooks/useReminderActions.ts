import { canSchedule } from '@/services/reminders';
import { askForAlerts } from '@/store/alerts/access';
import { reminderDeleted, reminderSaved } from '@/store/reminders/rules';
import { problemWith } from '@/lib/reminders';
import type { Reminder, ReminderDraft } from '@/types/reminder';
import { showToast } from './overlays';
import { useAppDispatch, useAppSelector } from './useStore';

interface ReminderActions {
  /** Returns the reason if it is refused. */
  save: (draft: ReminderDraft) => string | undefined;
  remove: (reminder: Reminder) => void;
}

export function useReminderActions(): ReminderActions {
  const dispatch = useAppDispatch();
  const reminders = useAppSelector(({ data }) => data.reminders);
  const mayAsk = useAppSelector(({ alerts }) => canSchedule && alerts.access === 'unasked');
  return {
    save(draft) {
      const problem = problemWith(reminders, draft);
      if (problem) return problem;
      dispatch(reminderSaved(draft));
      if (draft.enabled && mayAsk) void dispatch(askForAlerts());
      return undefined;
    },
    remove(reminder) {
      dispatch(reminderDeleted(reminder.id));
      showToast({
        message: 'Reminder deleted.',
        action: { label: 'Undo', run: () => dispatch(reminderSaved(reminder)) },
      });
    },
  };
}
