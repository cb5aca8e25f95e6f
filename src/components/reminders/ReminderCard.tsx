import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { showToast } from '@/hooks/overlays';
import { useReminderActions } from '@/hooks/useReminderActions';
import { MAX_WEEKLY_ALERTS } from '@/lib/reminders/schedule';
import { daysText, timeText } from '@/lib/reminders/wording';
import type { Reminder } from '@/types/reminder';
import { IconButton } from '../ui/Button';
import { Card, Hairline } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/Rows';
import { Text } from '../ui/Text';

export function ReminderCard({
  reminder,
  isOverLimit,
}: {
  reminder: Reminder;
  isOverLimit: boolean;
}): ReactElement {
  const { save, remove } = useReminderActions();
  const { id, enabled } = reminder;
  const name = `${daysText(reminder)} at ${timeText(reminder)}`;

  function switchTo(isOn: boolean): void {
    const problem = save({ ...reminder, enabled: isOn });
    if (problem) showToast({ message: problem });
  }

  return (
    <Card role="group" aria-label={name} className="py-3">
      <View className="flex-row flex-wrap items-center">
        <Text variant="largeFigure" tone={enabled ? 'strong' : 'quiet'} className="grow">
          {timeText(reminder)}
        </Text>
        <View className="-mr-2 flex-row">
          <IconButton
            icon="edit-2"
            label={`Edit reminder, ${name}`}
            onPress={() => router.navigate({ pathname: '/reminders/edit', params: { id } })}
          />
          <IconButton icon="trash-2" label={`Delete reminder, ${name}`} onPress={() => remove(reminder)} />
        </View>
      </View>
      <Hairline />
      <SwitchRow label={daysText(reminder)} value={enabled} onChange={switchTo} />
      {isOverLimit && (
        <Notice
          tone="caution"
          message={`This one does not ring: it goes past the limit of ${MAX_WEEKLY_ALERTS} a week. Switch another off to make room.`}
        />
      )}
    </Card>
  );
}
