import { serveFolder } from './static-server.mjs';

const port = Number(process.env.PORT ?? 4173);
const folder = process.argv[2] ?? 'dist';

serveFolder(folder, port).on('listening', () =>
  console.log(`Serving ${folder}/ at http://127.0.0.1:${port}`),
);
