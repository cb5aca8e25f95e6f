import type { CloudAccount } from '@/types/cloudLink';

export { forgetTokens, hasSignIn } from './tokens';

const appKey = (): string => process.env.EXPO_PUBLIC_DROPBOX_APP_KEY ?? '';

export const isSetUp = (): boolean => appKey() !== '';

export async function openAccount(): Promise<CloudAccount> {
  const { dropboxAccount } = await import('./account');
  return dropboxAccount(appKey());
}
