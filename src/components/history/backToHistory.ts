import { router } from 'expo-router';

/** A reloaded page or a deep link has nothing behind it. */
export const backToHistory = (): void => (router.canGoBack() ? router.back() : router.replace('/history'));
