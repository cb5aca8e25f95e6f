import { limits } from '@/types/limits';
import { SET_ID_PREFIX } from './ids';
import { cancelRing, ringAt } from './ring';
import type { SetAlerts } from './types';

/** One for each set, and one for the workout's end. */
const SLOTS = Array.from({ length: limits.setsPerDay.max + 1 }, (_, slot) => slot);

/**
 * Schedules a hands-free workout's notifications ahead, and clears all others. One that is the same in
 * `before` is left alone, since it may be due this very second. Null stands for not knowing what is set.
 */
export async function showSetAlerts(wanted: SetAlerts, before: SetAlerts | null): Promise<void> {
  const inSlot = ({ alerts, ...switches }: SetAlerts, slot: number): string => {
    const alert = alerts.find((each) => each.slot === slot);
    return alert ? JSON.stringify([alert, switches]) : '';
  };
  for (const slot of SLOTS.filter((each) => !before || inSlot(before, each) !== inSlot(wanted, each))) {
    const id = `${SET_ID_PREFIX}${slot}`;
    const alert = wanted.alerts.find((each) => each.slot === slot);
    await cancelRing(id);
    if (alert && alert.at > Date.now())
      await ringAt(id, alert.at, { title: alert.title, body: alert.body }, wanted);
  }
}
