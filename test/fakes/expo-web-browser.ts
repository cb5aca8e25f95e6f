/** The sign-in browser. `visit` plays the page: it gives the address to redirect to, or null for Close. */
export const authBrowser = { visit: (_url: string): string | null => null };
beforeEach(() => void (authBrowser.visit = () => null));

export async function openAuthSessionAsync(url: string, redirectUri: string) {
  const next = authBrowser.visit(url);
  return next?.startsWith(redirectUri) ? { type: 'success', url: next } : { type: 'cancel' };
}
