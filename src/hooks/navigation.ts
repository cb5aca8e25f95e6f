import { router, type Href } from 'expo-router';

/** A reloaded page or a deep link has nothing behind it, so it goes to `fallback`. */
function goBackOr(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export const leaveScreen = (): void => goBackOr('/');

export const backToHistory = (): void => goBackOr('/history');

export const goHome = (): void => router.dismissTo('/');

/** Leaves no screen to go back to, for when all the data has been replaced. */
export function startOverAt(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** Like `goHome`, but it also works from another tab, where there is no screen to close. */
export function openHomeTab(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
