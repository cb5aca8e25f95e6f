import type { AccessAdvice, LockedHearing } from './types';

export const accessAdvice: AccessAdvice = {
  unasked: {
    message: 'Allow notifications to hear when a rest ends, even with the phone locked.',
    button: 'Allow alerts',
  },
  denied: {
    message: 'Notifications are off, so the rest alert may not arrive on time.',
    button: 'Open settings',
  },
  inexact: {
    message: 'Without “Alarms & reminders”, the rest alert may not arrive on time.',
    button: 'Open settings',
  },
};

export const lockedHearing: LockedHearing = {
  everything: 'With this app’s music, hands-free speaks even when locked.',
  alerts: 'Hands-free speaks, or notifies you if the phone is locked.',
  nothing: 'For hands-free, keep the app open or allow notifications.',
};
