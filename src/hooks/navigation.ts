import { router } from 'expo-router';

/** A reloaded page or a deep link has nothing behind it, so it goes Home. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
