import https from 'node:https';

import serveFolder from 'serve-handler';

export type Credentials = { cert: Buffer; key: Buffer };

/** Serves a plain folder over HTTPS. `GET /packages` is simply the file of that name. */
export function createHost(folder: string, credentials: Credentials): https.Server {
  const headers = [
    // The files are public, and the web build runs on another origin.
    { source: '**', headers: [{ key: 'Access-Control-Allow-Origin', value: '*' }] },
    {
      source: 'packages',
      headers: [
        { key: 'Content-Type', value: 'application/json' },
        { key: 'Cache-Control', value: 'no-cache' },
      ],
    },
  ];
  const options = { public: folder, headers, cleanUrls: false, directoryListing: false };
  return https.createServer(credentials, (request, response) => void serveFolder(request, response, options));
}
