// The library's server side over Node's sockets, with its quirks. It listens on loopback only.
import { EventEmitter } from 'node:events';
import net from 'node:net';

/** A small `packetBytes` splits what arrives, as a network may. */
export const tcp = { packetBytes: Infinity, servers: new Set<Server>(), sockets: new Set<Socket>() };

class Socket extends EventEmitter {
  private destroyed = false;

  constructor(private real: net.Socket) {
    super();
    tcp.sockets.add(this);
    real.on('data', (bytes: Buffer) => {
      for (let at = 0; at < bytes.length; at += tcp.packetBytes) {
        this.emit('data', bytes.subarray(at, at + tcp.packetBytes));
      }
    });
    real.on('end', () => this.emit('end'));
    real.on('error', (error) => this.report(error));
    real.on('close', () => {
      tcp.sockets.delete(this);
      this.emit('close');
    });
  }

  /** Errors are strings, and one that nobody listens for is dropped. */
  private report(error: Error) {
    this.destroyed = true;
    if (this.listenerCount('error') > 0) this.emit('error', error.message);
  }

  write(data, _encoding?, done?) {
    if (this.destroyed) throw new Error('Socket is closed.');
    this.real.write(data, done);
  }

  /** Without data it closes at once, whatever is still unsent. */
  end(data?) {
    if (data) this.write(data, undefined, () => this.real.destroy());
    else this.real.destroy();
  }

  destroy() {
    if (this.destroyed) return;
    if (!tcp.sockets.has(this)) throw new Error('No socket with this id');
    this.destroyed = true;
    this.real.destroy();
  }
}

class Server extends EventEmitter {
  listening = false;
  private real = net.createServer((socket) => this.emit('connection', new Socket(socket)));

  listen({ host, port }) {
    if (host !== '127.0.0.1') throw new Error(`Tests listen on loopback only, not on ${host}`);
    tcp.servers.add(this);
    this.real.on('error', (error) => this.emit('error', error.message));
    this.real.listen(port, host, () => {
      this.listening = true;
      this.emit('listening');
    });
  }

  address = () => this.real.address();

  /** It does nothing before `listening`, and leaves accepted sockets open. */
  close() {
    if (!this.listening) return;
    this.listening = false;
    tcp.servers.delete(this);
    this.real.close();
  }
}

export const createServer = (): any => new Server();
export default { createServer };
