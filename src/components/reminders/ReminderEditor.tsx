import { nanoid } from '@reduxjs/toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useReminderActions } from '@/hooks/useReminderActions';
import { useAppSelector } from '@/hooks/useStore';
import { daysText, timeText } from '@/lib/reminders/wording';
import type { ReminderDraft, TimeOfDay } from '@/types/reminder';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { DayToggles } from './DayToggles';
import { TimeChooser } from './TimeChooser';

export function ReminderEditor(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const stored = useAppSelector(({ data }) => data.reminders.find((reminder) => reminder.id === id));
  const [start] = useState<ReminderDraft>(
    () => stored ?? { id: nanoid(), hour: 7, minute: 0, weekdays: [], enabled: true },
  );
  const [time, setTime] = useState<TimeOfDay | null>({ hour: start.hour, minute: start.minute });
  const [weekdays, setWeekdays] = useState(start.weekdays);
  const [daysError, setDaysError] = useState<string>();
  const { save } = useReminderActions();
  const leave = useDiscardGuard(
    !time || timeText(time) !== timeText(start) || daysText({ weekdays }) !== daysText(start),
  );

  function submit(): void {
    if (!time) return;
    const problem = save({ ...start, ...time, weekdays });
    if (problem) setDaysError(problem);
    else leave(leaveScreen);
  }

  function chooseTime(chosen: TimeOfDay | null): void {
    setTime(chosen);
    setDaysError(undefined);
  }

  function chooseDays(chosen: number[]): void {
    setWeekdays(chosen);
    setDaysError(undefined);
  }

  return (
    <Page footer={<Button label="Save reminder" onPress={submit} />}>
      <Header eyebrow="Reminders" title={stored ? 'Edit reminder' : 'New reminder'} onBack={leaveScreen} />
      <Section label="Time">
        <TimeChooser time={time ?? start} onChange={chooseTime} />
        {!time && <ErrorText>Enter an hour and a minute.</ErrorText>}
      </Section>
      <Section label="Days">
        <DayToggles weekdays={weekdays} onChange={chooseDays} />
        {daysError !== undefined && <ErrorText>{daysError}</ErrorText>}
        <Text variant="small" tone="quiet">
          The built-in plans take three days a week, best with a rest day between.
        </Text>
      </Section>
    </Page>
  );
}
