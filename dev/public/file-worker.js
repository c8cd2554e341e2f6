// Serves the files that browser-file-storage.ts keeps in Cache Storage, so that a stored file has a
// URI which an image can load, as it has on a phone.

self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/files/')) return;
  event.respondWith(
    self.caches
      .match(event.request)
      .then((response) => response ?? new Response(null, { status: 404 })),
  );
});
