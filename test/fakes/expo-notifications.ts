// The system's notification centre, with the habits of iOS and Android that the app has to allow for.
import { AppState, Platform } from 'react-native';
import { definedTasks } from './expo-task-manager';

export const SchedulableTriggerInputTypes = { DATE: 'date', WEEKLY: 'weekly', TIME_INTERVAL: 'timeInterval' };
export const AndroidImportance = { MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const AndroidNotificationVisibility = { PUBLIC: 1, PRIVATE: 2, SECRET: 3 };
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

const INEXACT_DELAY_MS = 600_000;
const IOS_PENDING_LIMIT = 64;
const isAndroid = Platform.OS === 'android';

const fresh = () => ({
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  /** What the trainee answers to the system's prompt. */
  promptAnswer: 'granted' as 'granted' | 'denied',
  exactAlarms: true,
  openedExactAlarmSettings: false,
  /** Requests by id, each with `dueAt` if it has a date. */
  pending: new Map(),
  /** What the lock screen lists, by id. */
  tray: new Map(),
  /** Every delivery, with whether it sounded, vibrated and showed a banner. */
  delivered: [] as any[],
  channels: new Map(),
  categories: new Map(),
  tasks: new Set<string>(),
  listeners: new Set<(response) => unknown>(),
  handler: null as any,
  lastResponse: null as any,
});

export const centre = fresh();
beforeEach(() => void Object.assign(centre, fresh()));

function noiseOf({ content, trigger }) {
  if (!isAndroid)
    return {
      sounds: content.sound !== false && content.sound !== 'rest_silent.wav',
      vibrates: content.sound !== false,
    };
  // Content with no sound and no pattern is posted silent, whatever its channel says.
  if (content.sound === false && !content.vibrate) return { sounds: false, vibrates: false };
  const channel = centre.channels.get(trigger?.channelId) ?? {};
  return { sounds: channel.sound !== null, vibrates: channel.enableVibrate !== false };
}

async function deliver(request, at) {
  if (centre.permission !== 'granted') return;
  const isOpen = AppState.currentState === 'active';
  const shown = isOpen && centre.handler ? await centre.handler.handleNotification({ request }) : null;
  if (shown && !shown.shouldShowBanner && !shown.shouldShowList) return;
  const noise = shown && !shown.shouldPlaySound ? { sounds: false, vibrates: false } : noiseOf(request);
  centre.tray.set(request.identifier, request);
  centre.delivered.push({ ...request, ...noise, banner: shown?.shouldShowBanner ?? true, at });
}

/** The system's own clock, which runs while the app's timers are frozen. */
export async function deliverDue() {
  for (const request of [...centre.pending.values()].filter(({ dueAt }) => dueAt <= Date.now())) {
    centre.pending.delete(request.identifier);
    await deliver(request, request.dueAt);
  }
}

/** Android hands a button press to the background task and to any listener. */
export async function pressButton(identifier, actionIdentifier, request = centre.tray.get(identifier)) {
  const response = { actionIdentifier, notification: { request } };
  centre.lastResponse = response;
  const { data, ...content } = request.content;
  const raw = {
    actionIdentifier,
    notification: { request: { ...request, content: { ...content, dataString: JSON.stringify(data) } } },
  };
  await Promise.all([
    ...[...centre.listeners].map((listener) => listener(response)),
    ...[...centre.tasks].map((name) => definedTasks.get(name)({ data: raw })),
  ]);
}

export async function scheduleNotificationAsync({ identifier = `id-${Math.random()}`, content, trigger }) {
  const request: any = { identifier, content, trigger };
  if (!trigger?.type) await deliver(request, Date.now());
  else {
    if (trigger.type === 'weekly' && !(trigger.weekday >= 1 && trigger.weekday <= 7))
      throw new RangeError('Bad weekday');
    if (trigger.type === 'date') {
      const wait = Number(trigger.date) - Date.now();
      if (isAndroid && wait <= 0) return identifier;
      if (!isAndroid && wait < 1000) throw new Error('time interval must be greater than 0');
      request.dueAt = isAndroid
        ? Number(trigger.date) + (centre.exactAlarms ? 0 : INEXACT_DELAY_MS)
        : Math.floor(Number(trigger.date) / 1000) * 1000;
    }
    if (isAndroid || centre.pending.has(identifier) || centre.pending.size < IOS_PENDING_LIMIT)
      centre.pending.set(identifier, request);
  }
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...centre.pending.values()];
export const cancelScheduledNotificationAsync = async (id) => void centre.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => centre.pending.clear();
export const dismissNotificationAsync = async (id) => void centre.tray.delete(id);
export const dismissAllNotificationsAsync = async () => centre.tray.clear();
export const setNotificationHandler = (handler) => void (centre.handler = handler);
export const getLastNotificationResponse = () => centre.lastResponse;

export function addNotificationResponseReceivedListener(listener) {
  centre.listeners.add(listener);
  return { remove: () => centre.listeners.delete(listener) };
}

export async function registerTaskAsync(name) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
  if (isAndroid) centre.tasks.add(name);
}

/** A channel's settings cannot change once it exists. */
export async function setNotificationChannelAsync(id, channel) {
  if (isAndroid && !centre.channels.has(id)) centre.channels.set(id, channel);
}

export async function setNotificationCategoryAsync(id, actions) {
  if (/[:-]/.test(id)) throw new Error('Bad category id');
  centre.categories.set(id, actions);
}

export const getPermissionsAsync = async () => ({
  status: centre.permission,
  granted: centre.permission === 'granted',
  canAskAgain: centre.permission !== 'denied',
});

/** Android prompts only once a channel exists. */
export async function requestPermissionsAsync() {
  if (centre.permission === 'undetermined' && (!isAndroid || centre.channels.size > 0))
    centre.permission = centre.promptAnswer;
  return getPermissionsAsync();
}

export const getExactAlarmPermissionsAsync = async () => ({ granted: !isAndroid || centre.exactAlarms });

export async function requestExactAlarmPermissionsAsync() {
  centre.openedExactAlarmSettings = true;
  return getExactAlarmPermissionsAsync();
}
