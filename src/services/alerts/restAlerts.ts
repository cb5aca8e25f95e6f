import { format } from 'date-fns/format';
import {
  addNotificationResponseReceivedListener,
  dismissNotificationAsync,
  getLastNotificationResponse,
  registerTaskAsync,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { z } from 'zod';
import { parseJson } from '@/lib/json';
import { restingChannel } from './channels';
import { REST_END_ID, RESTING_ID } from './ids';
import { cancelRing, ringAt } from './ring';
import type { RestAlerts, RestButtonPress } from './types';

const BUTTON_TASK = 'rest-buttons';

async function categoryOf(buttons: RestAlerts['buttons']): Promise<string | undefined> {
  if (buttons === 'none') return undefined;
  // iOS loses a press on a killed app unless the press opens it. Android runs BUTTON_TASK instead.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  await setNotificationCategoryAsync(buttons, [
    { identifier: 'more', buttonTitle: '30 s more', options },
    ...(buttons === 'moreAndLog' ? [{ identifier: 'log', buttonTitle: 'Log the target', options }] : []),
  ]);
  return buttons;
}

export async function clearRestAlerts(): Promise<void> {
  await cancelRing(REST_END_ID);
  await dismissNotificationAsync(RESTING_ID);
}

export async function showRestAlerts(alerts: RestAlerts): Promise<void> {
  const { workoutId, endsAt, nextSet, ringAtEnd } = alerts;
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
  if (ringAtEnd) await ringAt(REST_END_ID, endsAt, { ...content, title: 'Rest is over' }, alerts);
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
