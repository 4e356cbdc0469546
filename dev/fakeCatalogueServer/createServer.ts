import { createServer, type Server } from 'node:http';

import feed from './feed.json';

export const MODES = ['fixed', 'timeout', 'error', 'html'] as const;

/** "html" answers as a captive portal does. "timeout" never answers. */
export function createFakeCatalogueServer(mode: (typeof MODES)[number]): Server {
  return createServer((_request, response) => {
    function sendBody(status: number, contentType: string, body: string): void {
      response.writeHead(status, {
        'Content-Type': contentType,
        'Access-Control-Allow-Origin': '*',
      });
      response.end(body);
    }

    if (mode === 'fixed') sendBody(200, 'application/json', JSON.stringify(feed));
    if (mode === 'error') sendBody(500, 'text/plain', 'Internal server error');
    if (mode === 'html') sendBody(200, 'text/html', '<h1>Sign in to the hotel Wi-Fi</h1>');
  });
}
