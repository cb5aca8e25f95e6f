import type { ServeOnWifi } from './types';

export const canServe: boolean = false;

export const serveOnWifi: ServeOnWifi = () => {
  throw new Error('A browser cannot accept connections.');
};
