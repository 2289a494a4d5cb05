/* global self, clients, Response */

// Serves the previewed devices' files by URL, so that a photo's URI can be shown as it is.
const PREFIX = '/device-files/';

async function respond(path) {
  try {
    const names = path.split('/').map(decodeURIComponent);
    const name = names.pop();
    let folder = await navigator.storage.getDirectory();
    for (const child of names) {
      folder = await folder.getDirectoryHandle(child);
    }
    return new Response(await (await folder.getFileHandle(name)).getFile());
  } catch {
    return new Response(null, { status: 404 });
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', event => event.waitUntil(clients.claim()));
self.addEventListener('fetch', event => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(PREFIX)) {
    event.respondWith(respond(pathname.slice(PREFIX.length)));
  }
});
