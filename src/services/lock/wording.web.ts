export const lockWording = {
  whenForgotten: 'Clear this site’s data in the browser’s settings',
  caveat: 'In a browser the lock hides the app’s screens, but does not encrypt your data.' as string | null,
};
