import { parseJson } from '@/lib/json';
import { briefingFrom } from '@/training/watch/briefing';
import { mergeDelivery, readReport } from '@/training/watch/merge';
import { messageLimits, PROTOCOL_VERSION } from '@/types/watchMessages';
import { loadHistory, saveData } from '../app/storage';
import type { EffectContext } from '../types';
import { pairingRead, watchDelivered, watchProblemSet } from './slice';

export interface WatchExchange {
  /** Sends a briefing, unless the watch already has one with the same content. */
  brief(): Promise<void>;
  receive(report: string): Promise<void>;
  /** Takes any waiting reports, and briefs the watch afresh. */
  sync(): Promise<void>;
  /** Has the next briefing sent even if unchanged, since the watch may have missed the last. */
  forgetBriefing(): void;
}

type Report = ReturnType<typeof readReport>;

const reportIn = (text: string): Report =>
  readReport(text.length > messageLimits.characters ? null : parseJson(text));

/** Each watch leaves its own report. The last one's problem is shown, so an unreadable one goes last. */
function oldestFirst(reports: Report[]): Report[] {
  const timeOf = ({ delivery }: Report): number => delivery?.sentAt ?? Number.MAX_SAFE_INTEGER;
  return [...reports].sort((a, b) => timeOf(a) - timeOf(b));
}

/** The phone's side of the protocol. */
export function startExchange({ dispatch, getState, services: { watch } }: EffectContext): WatchExchange {
  /** The content of the latest briefing, or null if the watch may have missed it. */
  let briefed: string | null = null;
  let briefedAt = 0;
  /** The last report's problem. It is kept, since on iOS a sync brings no report unless the watch app is open. */
  let reportProblem: string | null = null;

  /** The watch answers every briefing with a report, so a report alone must never cause a briefing. */
  async function brief(): Promise<void> {
    const content = briefingFrom(getState().data);
    const contentText = JSON.stringify(content);
    if (contentText === briefed) return;
    briefed = contentText;
    const sentAt = (briefedAt = Math.max(Date.now(), briefedAt + 1));

    // The watch forgets what a briefing confirms, so all of it must be stored first.
    const isStored = await dispatch(saveData());
    if (sentAt !== briefedAt) return;
    if (isStored) await watch.sendToWatch(JSON.stringify({ version: PROTOCOL_VERSION, sentAt, ...content }));
    else briefed = null;
  }

  async function take({ delivery, problem }: Report): Promise<void> {
    dispatch(pairingRead('paired'));
    reportProblem = problem;
    dispatch(watchProblemSet(problem));
    if (!delivery || !(await dispatch(loadHistory()))) return;

    const { receivedIds } = getState().data.watchLink;
    const missedConfirmation = delivery.workouts.some(({ id }) => receivedIds.includes(id));
    if (missedConfirmation) briefed = null;
    dispatch(watchDelivered(mergeDelivery(getState().data, { ...delivery, now: Date.now() })));
    await brief();
  }

  async function sync(): Promise<void> {
    dispatch(watchProblemSet(reportProblem));
    briefed = null;
    for (const report of oldestFirst((await watch.waitingReports()).map(reportIn))) await take(report);
    await brief();
  }

  return {
    brief,
    receive: (text) => take(reportIn(text)),
    sync,
    forgetBriefing: () => void (briefed = null),
  };
}
