import { format } from 'date-fns/format';
import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getLastNotificationResponse,
  registerTaskAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { z } from 'zod';
import { parseJson } from '@/lib/json';
import { REST_SOUND, restEndChannel, restingChannel } from './channels';
import { REST_END_ID, RESTING_ID } from './ids';
import type { RestAlerts, RestButtonPress } from './types';

const BUTTON_TASK = 'rest-buttons';

/** iOS vibrates only for a notification that has a sound. */
const SILENT_SOUND = 'rest_silent.wav';

async function categoryOf(buttons: RestAlerts['buttons']): Promise<string | undefined> {
  if (buttons === 'none') return undefined;
  // iOS loses a press on a killed app unless the press opens it. Android has the task below.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  await setNotificationCategoryAsync(buttons, [
    { identifier: 'more', buttonTitle: '30 s more', options },
    ...(buttons === 'moreAndLog' ? [{ identifier: 'log', buttonTitle: 'Log the target', options }] : []),
  ]);
  return buttons;
}

export async function clearRestAlerts(): Promise<void> {
  await cancelScheduledNotificationAsync(REST_END_ID);
  await Promise.all([RESTING_ID, REST_END_ID].map(dismissNotificationAsync));
}

export async function showRestAlerts(alerts: RestAlerts): Promise<void> {
  const { workoutId, endsAt, nextSet, ringAtEnd, sound, vibration } = alerts;
  await clearRestAlerts();
  if (endsAt <= Date.now()) return;

  const content = {
    body: nextSet,
    data: { workoutId, endsAt },
    categoryIdentifier: await categoryOf(alerts.buttons),
  };
  await scheduleNotificationAsync({
    identifier: RESTING_ID,
    content: { ...content, title: `Resting until ${format(endsAt, 'HH:mm:ss')}`, sound: false },
    trigger: { channelId: await restingChannel() },
  });
  if (!ringAtEnd) return;

  const channelId = await restEndChannel(alerts);
  const quietSound = vibration && Platform.OS === 'ios' ? SILENT_SOUND : false;
  await scheduleNotificationAsync({
    identifier: REST_END_ID,
    content: {
      ...content,
      title: 'Rest is over',
      sound: sound ? REST_SOUND : quietSound,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      // iOS rounds down to whole seconds, and refuses a date under a second away.
      date: Math.ceil(Math.max(endsAt, Date.now() + 1500) / 1000) * 1000,
      delivery: 'alarmClock',
      channelId,
    },
  });
}

function pressIn(response: NotificationTaskPayload): RestButtonPress | undefined {
  if (!('actionIdentifier' in response)) return undefined;
  // The background task gets the data still as text.
  const content: { data?: object; dataString?: string } = response.notification.request.content;
  const data = content.data ?? parseJson(content.dataString ?? '');
  const pressSchema = z.object({
    button: z.enum(['more', 'log']),
    workoutId: z.string(),
    endsAt: z.number(),
  });
  return pressSchema.safeParse(Object.assign({ button: response.actionIdentifier }, data)).data;
}

/** Call it as the bundle loads: Android may start the app for a press alone. One press can arrive twice. */
export async function onRestButton(apply: (press: RestButtonPress) => Promise<void>): Promise<void> {
  const receive = async (response: NotificationTaskPayload): Promise<void> => {
    const press = pressIn(response);
    if (press) await apply(press);
  };
  addNotificationResponseReceivedListener(receive);
  if (Platform.OS === 'android') {
    defineTask<NotificationTaskPayload>(BUTTON_TASK, ({ data }) => receive(data));
    await registerTaskAsync(BUTTON_TASK);
  } else {
    const launchedBy = getLastNotificationResponse();
    if (launchedBy) await receive(launchedBy);
  }
}
