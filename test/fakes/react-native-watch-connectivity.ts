const fresh = () => ({
  paired: false,
  installed: false,
  /** The latest application context, which is all that the watch would get. */
  context: null as { text: string } | null,
  /** User info that came before anything listened. It is held in memory only. */
  missed: [] as object[],
  listeners: {} as Record<string, (payload) => void>,
});

export const appleWatch = fresh();

beforeEach(() => void Object.assign(appleWatch, fresh()));

export const getIsPaired = async () => appleWatch.paired;
export const getIsWatchAppInstalled = async () => appleWatch.installed;

/** It returns nothing, and a failure arrives as an event. */
export function updateApplicationContext(context) {
  const isValid = appleWatch.installed && !Object.values(context).includes(null);
  if (isValid) appleWatch.context = context;
  else appleWatch.listeners['application-context-error']?.({ context, error: { code: 7006 } });
}

export const watchEvents = {
  on(event, listener) {
    appleWatch.listeners[event] = listener;
    if (event !== 'user-info' || appleWatch.missed.length === 0) return;
    void Promise.resolve().then(() => listener(appleWatch.missed.splice(0)));
  },
};
