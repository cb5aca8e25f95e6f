import { z } from 'zod';
import { SignedOutError, type CloudAccount } from '@/types/cloudLink';
import { DropboxApi, type Authorization } from './api';
import { appFolder } from './folder';
import { expectSuccess, resultOf } from './request';
import { resumeSignIn, signIn } from './signIn';
import { takeTokens } from './tokens';

const accountSchema = z.object({ email: z.string() });

export function dropboxAccount(appKey: string): CloudAccount {
  const api = new DropboxApi(appKey);

  async function link(authorization: Authorization | null): Promise<string | null> {
    if (!authorization) return null;
    await api.redeem(authorization);
    return resultOf(accountSchema, await api.rpc('users/get_current_account')).email;
  }

  return {
    ...appFolder(api),
    connect: async () => link(await signIn(appKey)),
    resumeConnect: async () => link(resumeSignIn(appKey)),
    async disconnect() {
      const lastUse = new DropboxApi(appKey, await takeTokens());
      try {
        expectSuccess(await lastUse.rpc('auth/token/revoke'));
      } catch (error) {
        // A token that Dropbox no longer accepts needs no revoking.
        if (!(error instanceof SignedOutError)) throw error;
      }
    },
  };
}
