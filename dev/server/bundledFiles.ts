import type { Connect, Plugin } from 'vite';
import { createNodeBundle } from '../node/files';

/** Serves at /bundled/ what the phone projects bundle. `SPOONMARK_BUNDLED` names another folder. */
export function bundledFiles(): Plugin {
  const bundle = createNodeBundle(process.env.SPOONMARK_BUNDLED);
  function serve({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use('/bundled', (request, response) => {
      // Parsing it as a URL removes any `..`.
      const { pathname } = new URL(request.url ?? '/', 'http://localhost');
      bundle.read(pathname).then(
        bytes => response.end(bytes),
        () => response.writeHead(404).end(),
      );
    });
  }
  return {
    name: 'bundled-files',
    configureServer: serve,
    configurePreviewServer: serve,
  };
}
