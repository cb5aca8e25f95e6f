import { causeOf } from '@/lib/errors';
import { countOf } from '@/lib/text';
import type { RequestHead, Route } from './connection';
import { PAGE } from './page';
import type { Reply } from './reply';
import type { BackupHandlers } from './types';

const MAX_WRONG_CODES = 5;
export const TOO_MANY_CODES = `Sharing stopped after ${MAX_WRONG_CODES} wrong codes.`;

interface Options {
  /** The host and port that the phone shows. */
  authority: string;
  code: string;
  handlers: BackupHandlers;
  onTooManyCodes: () => void;
}

/** The Host check stops a site that points its own name at the phone, and the Origin check any other. */
const isForeign = ({ headers }: RequestHead, authority: string): boolean =>
  headers.get('host') !== authority ||
  (headers.has('origin') && headers.get('origin') !== `http://${authority}`);

export function backupRoutes({ authority, code, handlers, onTooManyCodes }: Options): Route {
  let triesLeft = MAX_WRONG_CODES;
  let isDeciding = false;

  function codeRefusal(given: string | undefined): Reply | null {
    if (given === undefined) return { status: 401, body: 'Enter the code that the phone shows.' };
    if (triesLeft > 0 && given === code) return null;
    if (--triesLeft > 0) return { status: 401, body: `Wrong code. ${countOf(triesLeft, 'attempt')} left.` };
    onTooManyCodes();
    return { status: 403, body: `${TOO_MANY_CODES} Start it again on the phone.` };
  }

  async function download(): Promise<Reply> {
    const { name, json } = await handlers.download();
    const headers = {
      'Content-Type': 'application/json',
      'Content-Disposition': `attachment; filename="${name}"`,
    };
    return { status: 200, body: json, headers };
  }

  async function upload(bytes: Uint8Array): Promise<Reply> {
    if (isDeciding) return { status: 409, body: 'Another upload is waiting for an answer on the phone.' };
    isDeciding = true;
    try {
      return (await handlers.upload(bytes))
        ? { status: 200, body: 'Restored. The phone now has the data from this file.' }
        : { status: 409, body: 'The restore was not confirmed on the phone. Nothing was changed.' };
    } catch (error) {
      return { status: 422, body: `${causeOf(error)} Nothing was changed.` };
    } finally {
      isDeciding = false;
    }
  }

  const guarded = new Map<string, ReturnType<Route>>([
    ['GET /code', { status: 200, body: 'The code is right.' }],
    ['GET /backup', download],
    ['POST /backup', upload],
  ]);

  return (head) => {
    if (isForeign(head, authority)) return { status: 403, body: 'Open the address that the phone shows.' };
    const target = `${head.method} ${head.path}`;
    if (target === 'GET /')
      return { status: 200, body: PAGE, headers: { 'Content-Type': 'text/html; charset=utf-8' } };
    const action = guarded.get(target);
    if (!action) return { status: 404, body: 'There is no such page.' };
    return codeRefusal(head.headers.get('x-code')) ?? action;
  };
}
