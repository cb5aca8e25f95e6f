import type { Authorization } from './api';
import { authorizationFrom, authRequest, DISCOVERY } from './authRequest';

// The tab itself goes to Dropbox and back. A pop-up would start a second copy of the app, which would
// take over storage.

const PENDING_KEY = 'dropbox.pendingSignIn';

const redirectUri = (): string => `${location.origin}/backup/dropbox`;

export async function signIn(appKey: string): Promise<Authorization | null> {
  const request = authRequest(appKey, redirectUri());
  const url = await request.makeAuthUrlAsync(DISCOVERY);
  sessionStorage.setItem(PENDING_KEY, JSON.stringify([request.state, request.codeVerifier]));
  location.assign(url);
  return null;
}

export function resumeSignIn(appKey: string): Authorization | null {
  const pending = sessionStorage.getItem(PENDING_KEY);
  sessionStorage.removeItem(PENDING_KEY);
  if (pending === null || !new URLSearchParams(location.search).has('state')) return null;
  const [state, codeVerifier] = JSON.parse(pending) as [string, string];
  const request = Object.assign(authRequest(appKey, redirectUri(), state), { codeVerifier });
  return authorizationFrom(request, request.parseReturnUrl(location.href));
}
