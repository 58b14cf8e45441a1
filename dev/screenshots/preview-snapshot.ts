import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { stripVTControlCharacters } from 'node:util';

export interface PreviewSnapshot {
  url: string;
  close(): void;
}

interface CachedResponse {
  status: number;
  contentType: string;
  body: Buffer;
}

async function fetchResponse(url: URL): Promise<CachedResponse> {
  const response = await fetch(url);
  return {
    status: response.status,
    contentType: response.headers.get('content-type') ?? 'application/octet-stream',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

/**
 * Serves each of Metro's responses from memory after its first request. A run therefore bundles
 * once, and a source edit during the run changes nothing. Rejects when the app does not bundle.
 */
export async function startPreviewSnapshot(metroUrl: string): Promise<PreviewSnapshot> {
  const responses = new Map<string, Promise<CachedResponse>>();

  function getResponse(path: string): Promise<CachedResponse> {
    const response = responses.get(path) ?? fetchResponse(new URL(path, metroUrl));
    responses.set(path, response);
    return response;
  }

  const html = (await getResponse('/')).body.toString();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at metroUrl ${metroUrl} loads no bundle`);
  const bundle = await getResponse(bundlePath);
  if (bundle.status !== 200) {
    const { message } = JSON.parse(bundle.body.toString()) as { message: string };
    throw new Error(`Metro failed to bundle the preview: ${stripVTControlCharacters(message)}`);
  }

  const server = createServer((request, response) => {
    getResponse(request.url ?? '/').then(
      ({ status, contentType, body }) =>
        response.writeHead(status, { 'content-type': contentType }).end(body),
      (error: unknown) => response.writeHead(502).end(String(error)),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
