import { createServer } from 'node:http';
import handler from 'serve-handler';

/** Serves a web export on loopback, with the fallback to index.html that its routes need. */
export const serveFolder = (folder, port) =>
  createServer((request, response) =>
    handler(request, response, {
      public: folder,
      cleanUrls: false,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  ).listen(port, '127.0.0.1');
