import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import type { Authorization } from './api';

export const DISCOVERY = { authorizationEndpoint: 'https://www.dropbox.com/oauth2/authorize' };

export const authRequest = (clientId: string, redirectUri: string, state?: string): AuthRequest =>
  new AuthRequest({
    clientId,
    redirectUri,
    state,
    usePKCE: true,
    scopes: ['account_info.read', 'files.metadata.read', 'files.content.read', 'files.content.write'],
    // Without this there is no refresh token.
    extraParams: { token_access_type: 'offline' },
  });

/** Null if the trainee closed the page or chose not to allow access. */
export function authorizationFrom(request: AuthRequest, result: AuthSessionResult): Authorization | null {
  if (result.type === 'error' && result.error?.code !== 'access_denied') {
    throw new Error(`The Dropbox sign-in failed (${result.error?.code}).`);
  }
  const code = result.type === 'success' ? result.params.code : undefined;
  return code ? { code, code_verifier: request.codeVerifier ?? '', redirect_uri: request.redirectUri } : null;
}
