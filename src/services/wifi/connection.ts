import { Buffer } from 'buffer';
import { HTTPParser, type OnHeadersCompleteParser } from 'http-parser-js';
import type TcpSocket from 'react-native-tcp-socket';
import { causeOf } from '@/lib/errors';
import { MAX_BACKUP_BYTES, TOO_LARGE } from '@/types/backup';
import { bytesOfReply, type Reply } from './reply';

const MAX_HEAD_BYTES = 8192;
/** For the whole head, and then for each packet of the body. */
const IDLE_MS = 15_000;
const SEND_MS = 60_000;
const FINAL_REPLY_MS = 1000;

export interface RequestHead {
  method: string;
  path: string;
  /** Names are in lower case. A repeated header's values are joined. */
  headers: Map<string, string>;
}

/** Judges a request by its head: a reply refuses the body unread, and a function receives it. */
export type Route = (head: RequestHead) => Reply | ((body: Uint8Array) => Promise<Reply>);

function headOf({ method, url, headers: flat }: Parameters<OnHeadersCompleteParser>[0]): RequestHead {
  const headers = new Map<string, string>();
  for (let index = 0; index < flat.length; index += 2) {
    const [name, value] = [String(flat[index]).toLowerCase(), String(flat[index + 1])];
    headers.set(name, headers.has(name) ? `${headers.get(name)}, ${value}` : value);
  }
  return { method: HTTPParser.methods[method] ?? '', path: url.replace(/\?.*/, ''), headers };
}

function sizeRefusal({ headers }: RequestHead): Reply | null {
  if (headers.has('transfer-encoding')) return { status: 411, body: 'Send the file with a Content-Length.' };
  return Number(headers.get('content-length') ?? 0) <= MAX_BACKUP_BYTES
    ? null
    : { status: 413, body: TOO_LARGE };
}

/** One socket, which carries one request and its reply. */
export class Connection {
  private stage: 'head' | 'body' | 'working' | 'sending' | 'closed' = 'head';
  private readonly parser = new HTTPParser(HTTPParser.REQUEST);
  private headBytes = 0;
  private sendMs = SEND_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly socket: TcpSocket.Socket,
    route: Route,
    private readonly onClosed: () => void,
  ) {
    this.parser[HTTPParser.kOnHeadersComplete] = (info) => {
      if (this.stage !== 'head') return;
      const head = headOf(info);
      const verdict = sizeRefusal(head) ?? route(head);
      if (typeof verdict === 'function') this.readBody(verdict);
      else this.send(verdict);
    };
    socket.on('data', (chunk) => this.receive(chunk as Buffer));
    // The library closes the socket itself after each of these.
    for (const event of ['end', 'error', 'close'] as const) socket.on(event, () => this.forget());
    this.closeAfter(IDLE_MS);
  }

  /** A request that has been read in full still gets a moment for its answer. */
  wrapUp(): void {
    this.sendMs = FINAL_REPLY_MS;
    if (this.stage === 'sending') this.closeAfter(FINAL_REPLY_MS);
    else if (this.stage !== 'working') this.close();
  }

  private receive(chunk: Buffer): void {
    // Only what may still be head goes in first, since the parser's own limit misses one large packet.
    const room = this.stage === 'head' ? MAX_HEAD_BYTES - this.headBytes : 0;
    this.headBytes += chunk.length;
    this.parse(chunk.slice(0, room));
    if (this.stage === 'head' && this.headBytes > MAX_HEAD_BYTES) {
      this.send({ status: 431, body: "The request's headers are too large." });
    }
    this.parse(chunk.slice(room));
    if (this.stage === 'body') this.closeAfter(IDLE_MS);
  }

  private parse(bytes: Buffer): void {
    if (this.stage !== 'head' && this.stage !== 'body') return;
    const isBroken = typeof this.parser.execute(bytes) !== 'number';
    if (isBroken && this.stage === 'head') this.send({ status: 400, body: 'This is not an HTTP request.' });
  }

  /** The body stays bytes until it is whole, since a packet can end inside a character. */
  private readBody(answer: (body: Uint8Array) => Promise<Reply>): void {
    const chunks: Buffer[] = [];
    this.stage = 'body';
    this.parser[HTTPParser.kOnBody] = (chunk) => void chunks.push(chunk);
    this.parser[HTTPParser.kOnMessageComplete] = () => {
      if (this.stage !== 'body') return;
      this.stage = 'working';
      clearTimeout(this.timer);
      void answer(Buffer.concat(chunks.splice(0)))
        .catch((error): Reply => ({ status: 500, body: causeOf(error) }))
        .then((reply) => this.send(reply));
    };
  }

  private send(reply: Reply): void {
    if (this.stage === 'closed') return;
    this.stage = 'sending';
    this.closeAfter(this.sendMs);
    // On Android, a write followed by a bare `end` can be cut short.
    this.socket.end(bytesOfReply(reply));
  }

  private closeAfter(ms: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.close(), ms);
  }

  private close(): void {
    if (this.stage !== 'closed') this.socket.destroy();
    this.forget();
  }

  private forget(): void {
    this.stage = 'closed';
    clearTimeout(this.timer);
    this.onClosed();
  }
}
