import { PHONE_REDIRECT } from '@/services/dropbox/redirect';

/** On Android the router also gets Dropbox's redirect, which is for the sign-in and names no screen. */
export const redirectSystemPath = ({ path }: { path: string }): string | null =>
  path.startsWith(PHONE_REDIRECT) ? null : path;
