// Serves the browser build in dist/ on this computer only. PORT=0 picks a free port.
import { createServer } from 'node:http';

import sirv from 'sirv';

// The policy also makes the browser refuse any request that would leave this server.
const HEADERS = {
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
  'Content-Security-Policy':
    "default-src 'self' data: blob:; script-src 'self' 'wasm-unsafe-eval'; worker-src 'self' blob:; style-src 'self' 'unsafe-inline'",
};

const server = createServer(
  sirv('dist', {
    single: true,
    setHeaders: (response) => response.setHeaders(new Map(Object.entries(HEADERS))),
  }),
);

server.on('listening', () => {
  console.log(`Offline Scanner is at http://localhost:${server.address().port}`);
});
server.on('error', (error) => {
  // Scans are stored per address, so another port is the user's choice to make.
  console.error(`Cannot serve the app (${error.message}). Choose another port with PORT=8418.`);
  process.exit(1);
});
server.listen(process.env.PORT ?? 8417, '127.0.0.1');
