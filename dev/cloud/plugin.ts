import type { IncomingMessage, ServerResponse } from 'node:http';
import { join } from 'node:path';
import { arrayBuffer } from 'node:stream/consumers';
import type { Plugin } from 'vite';
import { createDriveStandIn } from './driveStandIn';
import { STAND_IN_PATH } from './standIn';

/** The stand-in as middleware for a Node server. */
function driveMiddleware(root?: string) {
  const answer = createDriveStandIn(root);

  async function serve(request: IncomingMessage, response: ServerResponse) {
    const { method, headers, url } = request;
    const reply = await answer(
      new Request(`http://${headers.host}${url}`, {
        method,
        headers: headers as Record<string, string>,
        body: method === 'GET' ? null : await arrayBuffer(request),
      }),
    );
    response.writeHead(reply.status, Object.fromEntries(reply.headers));
    response.end(Buffer.from(await reply.arrayBuffer()));
  }

  return (
    request: IncomingMessage,
    response: ServerResponse,
    next: () => void,
  ) => {
    if (request.url?.startsWith(`${STAND_IN_PATH}/`)) {
      serve(request, response).catch(() => response.destroy());
    } else {
      next();
    }
  };
}

/** Hosts the pretend cloud. The dev server keeps its files between runs; `vite preview` does not. */
export const driveStandIn = (): Plugin => ({
  name: 'drive-stand-in',
  configureServer({ middlewares, config }) {
    middlewares.use(driveMiddleware(join(config.cacheDir, 'drive-stand-in')));
  },
  configurePreviewServer({ middlewares }) {
    middlewares.use(driveMiddleware());
  },
});
