import type { AlertSwitches } from './types';

interface Content {
  title: string;
  body: string;
}

const timers = new Map<string, ReturnType<typeof setTimeout>>();

/** The alert that the tab's title shows, and the title to go back to. */
let shown: { id: string; pageTitle: string } | undefined;

async function ring(
  id: string,
  { title, body }: Content,
  { sound, vibration }: AlertSwitches,
): Promise<void> {
  if (!document.hidden) return;
  shown = { id, pageTitle: shown?.pageTitle ?? document.title };
  document.title = `${title} · ${body}`;
  if (typeof Notification === 'undefined' || Notification.permission !== 'granted') return;

  const options = { body, tag: id, renotify: true, silent: !sound && !vibration };
  // Chrome on Android notifies only through a service worker.
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) await worker.showNotification(title, options);
  else new Notification(title, options);
}

/** A hidden tab's timers run about once a second, and not at all once a phone suspends it. */
export async function ringAt(
  id: string,
  at: number,
  content: Content,
  switches: AlertSwitches,
): Promise<void> {
  clearTimeout(timers.get(id));
  timers.set(
    id,
    setTimeout(() => void ring(id, content, switches), at - Date.now()),
  );
}

export async function cancelRing(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  if (shown?.id !== id) return;
  document.title = shown.pageTitle;
  shown = undefined;
}
