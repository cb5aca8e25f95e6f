import { REST_END_ID } from './ids';
import { cancelRing, ringAt } from './ring';
import type { RestAlerts, RestButtonPress } from './types';

export const clearRestAlerts = (): Promise<void> => cancelRing(REST_END_ID);

export async function showRestAlerts(alerts: RestAlerts): Promise<void> {
  await clearRestAlerts();
  if (alerts.ringAtEnd && alerts.endsAt > Date.now())
    await ringAt(REST_END_ID, alerts.endsAt, { title: 'Rest is over', body: alerts.nextSet }, alerts);
}

/** A page's notifications have no buttons. */
export async function onRestButton(_apply: (press: RestButtonPress) => Promise<void>): Promise<void> {}
