import type TcpSocket from 'react-native-tcp-socket';
import { causeOf } from '@/lib/errors';
import { Connection } from './connection';
import { backupRoutes, TOO_MANY_CODES } from './routes';
import type { BackupHandlers } from './types';

const MAX_CONNECTIONS = 8;

interface Options {
  server: TcpSocket.Server;
  host: string;
  code: string;
  handlers: BackupHandlers;
  onListening: (url: string) => void;
  /** The server has stopped by itself. */
  onFailure: (reason: string) => void;
}

/** Listens on a free port. Returns the function that stops it and closes its sockets. */
export function startBackupServer({
  server,
  host,
  code,
  handlers,
  onListening,
  onFailure,
}: Options): () => void {
  const connections = new Set<Connection>();
  let isStopped = false;

  function stop(): void {
    if (isStopped) return;
    isStopped = true;
    if (server.listening) server.close();
    for (const connection of connections) connection.wrapUp();
  }

  function fail(reason: string): void {
    if (isStopped) return;
    stop();
    onFailure(reason);
  }

  server.on('error', (error) => fail(`Sharing failed: ${causeOf(error)}`));
  server.listen({ host, port: 0 });
  server.once('listening', () => {
    // Closing has no effect any earlier than this.
    if (isStopped) return void server.close();
    const authority = `${host}:${server.address()?.port}`;
    // A tick later, so that the last refusal is on its way before the sockets close.
    const onTooManyCodes = (): void => void Promise.resolve(TOO_MANY_CODES).then(fail);
    const route = backupRoutes({ authority, code, handlers, onTooManyCodes });
    server.on('connection', (socket) => {
      if (isStopped || connections.size >= MAX_CONNECTIONS) return void socket.destroy();
      const connection: Connection = new Connection(socket, route, () => connections.delete(connection));
      connections.add(connection);
    });
    onListening(`http://${authority}`);
  });
  return stop;
}
