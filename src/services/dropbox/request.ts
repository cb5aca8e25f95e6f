import { z } from 'zod';
import { parseJson } from '@/lib/json';
import { countOf } from '@/lib/text';
import { MAX_BACKUP_BYTES, TOO_LARGE } from '@/types/backup';

const TIMEOUT_SEC = 20;

export interface Payload {
  headers?: Record<string, string>;
  body?: string;
}

export interface DropboxReply {
  status: number;
  headers: Headers;
  bytes: Uint8Array;
}

/** After a rate limit, no request is sent before this time. */
let busyUntil = 0;

const busyError = (seconds: number): Error =>
  new Error(`Dropbox is getting too many requests. Try again in ${countOf(Math.ceil(seconds), 'second')}.`);

async function exchange(
  url: string,
  payload: Payload,
  signal: AbortSignal,
): Promise<DropboxReply | 'tooLarge'> {
  const response = await fetch(url, { ...payload, method: 'POST', signal });
  const { status, headers } = response;
  if (Number(headers.get('Content-Length')) > MAX_BACKUP_BYTES) return 'tooLarge';
  return { status, headers, bytes: new Uint8Array(await response.arrayBuffer()) };
}

/** Rejects for the failures that any route can have. The time limit covers reading the body. */
export async function post(url: string, payload: Payload): Promise<DropboxReply> {
  if (performance.now() < busyUntil) throw busyError((busyUntil - performance.now()) / 1000);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_SEC * 1000);
  const answer = await exchange(url, payload, controller.signal)
    .catch((cause) => {
      const message = controller.signal.aborted
        ? `Dropbox did not answer within ${TIMEOUT_SEC} seconds.`
        : 'Dropbox could not be reached. Check your internet connection.';
      throw new Error(message, { cause });
    })
    .finally(() => clearTimeout(timer));

  if (answer === 'tooLarge') {
    controller.abort();
    throw new Error(TOO_LARGE);
  }
  if (answer.status === 429) {
    const seconds = Number(answer.headers.get('Retry-After')) || 1;
    busyUntil = performance.now() + seconds * 1000;
    throw busyError(seconds);
  }
  if (answer.status >= 500)
    throw new Error(`Dropbox is having trouble (error ${answer.status}). Try again later.`);
  return answer;
}

const jsonOf = ({ bytes }: DropboxReply): unknown => parseJson(new TextDecoder().decode(bytes));

const errorSchema = z.union([
  z.object({ error_summary: z.string() }).transform(({ error_summary }) => error_summary),
  z.object({ error: z.string() }).transform(({ error }) => error),
]);

/** Such as "path/not_found/..". Empty for a success, or for an error in plain text. */
export const errorTagOf = (answer: DropboxReply): string =>
  answer.status === 200 ? '' : (errorSchema.safeParse(jsonOf(answer)).data ?? '');

export function expectSuccess(answer: DropboxReply): DropboxReply {
  if (answer.status === 200) return answer;
  const tag = errorTagOf(answer);
  if (tag.startsWith('path/insufficient_space'))
    throw new Error('Your Dropbox is full. Free some space in it.');
  if (tag.startsWith('path/not_found')) throw new Error('That backup is no longer in your Dropbox.');
  throw new Error(`Dropbox refused the request (${tag.replace(/[./]+$/, '') || `error ${answer.status}`}).`);
}

export function resultOf<T>(schema: z.ZodType<T>, answer: DropboxReply): T {
  const { data } = schema.safeParse(jsonOf(expectSuccess(answer)));
  if (data === undefined) throw new Error('Dropbox sent an answer that the app cannot read.');
  return data;
}
