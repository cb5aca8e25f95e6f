import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useReminderActions } from '@/hooks/useReminderActions';
import { useAppSelector } from '@/hooks/useStore';
import { threeDaysFrom } from '@/lib/reminders/schedule';
import { daysText, timeText } from '@/lib/reminders/wording';
import type { Session } from '@/types/workout';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/Rows';

/** On the Summary of a phone's first workout, sets three weekly reminders with one tap. */
export function ReminderOffer({ session }: { session: Session }): ReactElement | null {
  const { save } = useReminderActions();
  const reminders = useAppSelector(({ data }) => data.reminders);
  const isFirstWorkout = useAppSelector(({ data }) =>
    data.sessions.every(({ id, source }) => id === session.id || source === 'watch'),
  );
  const canRing = useAppSelector(({ alerts }) => alerts.access !== 'denied');
  if (!isFirstWorkout) return null;

  const offered = { id: 'first-workout', enabled: true, ...threeDaysFrom(Date.parse(session.startedAt)) };
  const shown = reminders.find(({ id, enabled }) => enabled && id === offered.id);
  const when = `${daysText(shown ?? offered)} at ${timeText(shown ?? offered)}`;
  if (shown) {
    return (
      <LinkRow
        icon={canRing ? 'bell' : 'bell-off'}
        label={canRing ? 'Reminders set' : 'Reminders need notifications'}
        detail={when}
        onPress={() => router.navigate('/reminders')}
      />
    );
  }
  if (reminders.length > 0) return null;
  return <Button kind="secondary" icon="bell" label={`Remind me ${when}`} onPress={() => save(offered)} />;
}
