import net from 'node:net';

/** Sends raw bytes to a loopback server and reads until it hangs up. `status` is NaN if it said nothing. */
export function exchange(url: string, request?: string | Uint8Array) {
  return new Promise<{ status: number; body: string }>((resolve) => {
    const chunks: Buffer[] = [];
    const socket = net.connect(Number(new URL(url).port), '127.0.0.1');
    if (request) socket.write(request);
    socket.on('data', (chunk: Buffer) => chunks.push(chunk));
    // A reset is one more way of hanging up.
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      const text = Buffer.concat(chunks).toString();
      resolve({ status: parseInt(text.slice(9)), body: text.slice(text.indexOf('\r\n\r\n') + 4) });
    });
  });
}

export function requestText(url: string, target: string, headers = {}, body = '') {
  const all = { Host: new URL(url).host, 'Content-Length': Buffer.byteLength(body), ...headers };
  const lines = Object.entries(all).map(([name, value]) => `${name}: ${value}\r\n`);
  return `${target} HTTP/1.1\r\n${lines.join('')}\r\n${body}`;
}

export const request = (url: string, target: string, headers?, body?) =>
  exchange(url, requestText(url, target, headers, body));

const realTimeout = setTimeout;

/** Waits on real sockets while Jest's clock stands still. */
export async function until(isDone: () => unknown) {
  for (let tries = 0; !isDone(); tries++) {
    if (tries > 4000) throw new Error(`Never came true: ${isDone}`);
    await new Promise((resolve) => realTimeout(resolve, 5));
  }
}
