import type { AccessAdvice, LockedHearing } from './types';

export const accessAdvice: AccessAdvice = {
  unasked: {
    message: 'Allow notifications to hear when a rest ends while this tab is hidden.',
    button: 'Allow alerts',
  },
  // A page cannot open the browser's settings.
  denied: {
    message:
      'The rest alert may not arrive on time in a hidden tab. Allow notifications in this site’s settings.',
  },
  unsupported: {
    message: 'This browser has no notifications, so the rest alert may not arrive on time in a hidden tab.',
  },
};

export const lockedHearing: LockedHearing = {
  everything: 'With this app’s music, hands-free speaks from a hidden tab too.',
  alerts: 'Hands-free speaks in this tab, or notifies you if you leave.',
  nothing: 'Hands-free speaks while this tab is open, so keep the screen on.',
};
