// The newest tab owns the data and older tabs stop, so that none writes over another's workouts.

const OWNER_KEY = 'pullup/tab';

// A fixed length lets a claim replace the last one even when storage is full.
const thisTab = Math.random().toFixed(12);

/** What the key held after this tab's claim. A full store may have had no room for its first. */
let claim: string | null = thisTab;

export const holdsStorage = (): boolean => localStorage.getItem(OWNER_KEY) === claim;

export function claimStorage(onLost: () => void): void {
  try {
    localStorage.setItem(OWNER_KEY, thisTab);
  } catch {
    claim = localStorage.getItem(OWNER_KEY);
  }
  const check = (): void => {
    if (!holdsStorage()) onLost();
  };
  addEventListener('storage', check);
  // A page in the back-forward cache misses storage events.
  addEventListener('pageshow', check);
}

export const retakeStorage = (): void => location.reload();
