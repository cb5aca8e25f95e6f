import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/useStore';
import { alertsOf, MAX_WEEKLY_ALERTS, remindersThatRing, roomLeft } from '@/lib/reminders/schedule';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { DeliveryNotice } from './DeliveryNotice';
import { ReminderCard } from './ReminderCard';

export function RemindersScreen(): ReactElement {
  const reminders = useAppSelector(({ data }) => data.reminders);
  const rung = new Set(remindersThatRing(reminders));
  const isFull = roomLeft(reminders) === 0;
  const byTime = [...reminders].sort((a, b) => a.hour - b.hour || a.minute - b.minute);
  return (
    <Page
      dense
      footer={
        <Button
          icon="plus"
          label="Add reminder"
          disabled={isFull}
          onPress={() => router.navigate('/reminders/edit')}
        />
      }
    >
      <Header eyebrow="Settings" title="Reminders" onBack={leaveScreen} />
      <DeliveryNotice />
      {isFull && (
        <Notice
          tone="caution"
          message={`Your reminders ring ${MAX_WEEKLY_ALERTS} times a week, which is the limit. Switch one off to add another.`}
        />
      )}
      {reminders.length === 0 && (
        <EmptyState icon="bell" message="No reminders yet. Add one for the days you train." />
      )}
      {byTime.map((reminder) => (
        <ReminderCard
          key={reminder.id}
          reminder={reminder}
          isOverLimit={alertsOf(reminder).length > 0 && !rung.has(reminder)}
        />
      ))}
    </Page>
  );
}
