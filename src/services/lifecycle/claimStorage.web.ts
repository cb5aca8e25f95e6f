// The newest tab owns the data and older tabs stop, so that none writes over another's workouts.

const OWNER_KEY = 'pullup/tab';

// A fixed length lets a claim replace the last one even when storage is full.
const thisTab = Math.random().toFixed(12);

export const holdsStorage = (): boolean => localStorage.getItem(OWNER_KEY) === thisTab;

export function claimStorage(onLost: () => void): void {
  localStorage.setItem(OWNER_KEY, thisTab);
  const check = (): void => {
    if (!holdsStorage()) onLost();
  };
  addEventListener('storage', check);
  // A page in the back-forward cache misses storage events.
  addEventListener('pageshow', check);
}

export const retakeStorage = (): void => location.reload();
