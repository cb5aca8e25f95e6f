import type { Authorization } from './api';
import { authorizationFrom, authRequest, DISCOVERY } from './authRequest';
import { PHONE_REDIRECT } from './redirect';

export async function signIn(appKey: string): Promise<Authorization | null> {
  const request = authRequest(appKey, PHONE_REDIRECT);
  return authorizationFrom(request, await request.promptAsync(DISCOVERY));
}

/** A phone's sign-in never leaves the app. */
export const resumeSignIn = (_appKey: string): Authorization | null => null;
