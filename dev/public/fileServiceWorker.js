// Serves /files/<path> from the origin private file system, so that a stored file has a URL.

async function readStoredFile(pathname) {
  const names = pathname.split('/').filter(Boolean).map(decodeURIComponent);
  const fileName = names.pop();
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name);
  return new Response(await (await directory.getFileHandle(fileName)).getFile());
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || !pathname.startsWith('/files/')) return;
  event.respondWith(readStoredFile(pathname).catch(() => new Response(null, { status: 404 })));
});
