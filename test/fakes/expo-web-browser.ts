import { Platform } from 'react-native';

/** The sign-in browser. `visit` plays the page: it gives the address to redirect to, or null for Close. */
export const authBrowser = { visit: (_url: string): string | null => null };
beforeEach(() => void (authBrowser.visit = () => null));

export async function openAuthSessionAsync(url: string, redirectUri: string) {
  const next = authBrowser.visit(url);
  if (next?.startsWith(redirectUri)) return { type: 'success', url: next };
  // Android has no sign-in session of its own, and learns only that the app is in front again.
  return { type: Platform.OS === 'android' ? 'dismiss' : 'cancel' };
}
