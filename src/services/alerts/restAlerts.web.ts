import { REST_END_ID } from './ids';
import type { RestAlerts, RestButtonPress } from './types';

let timer: ReturnType<typeof setTimeout> | undefined;
let pageTitle: string | undefined;

async function ring({ nextSet, sound, vibration }: RestAlerts): Promise<void> {
  if (!document.hidden) return;
  pageTitle = document.title;
  document.title = `Rest is over · ${nextSet}`;
  if (typeof Notification === 'undefined' || Notification.permission !== 'granted') return;

  const options = { body: nextSet, tag: REST_END_ID, renotify: true, silent: !sound && !vibration };
  // Chrome on Android notifies only through a service worker.
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) await worker.showNotification('Rest is over', options);
  else new Notification('Rest is over', options);
}

export async function clearRestAlerts(): Promise<void> {
  clearTimeout(timer);
  if (pageTitle !== undefined) document.title = pageTitle;
  pageTitle = undefined;
}

/** A hidden tab's timers run about once a second, and not at all once a phone suspends it. */
export async function showRestAlerts(alerts: RestAlerts): Promise<void> {
  await clearRestAlerts();
  const wait = alerts.endsAt - Date.now();
  if (alerts.ringAtEnd && wait > 0) timer = setTimeout(() => void ring(alerts), wait);
}

/** A page's notifications have no buttons. */
export async function onRestButton(_apply: (press: RestButtonPress) => Promise<void>): Promise<void> {}
