// A service worker that serves the files of browserFileStore, so that their URIs work as image sources.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', () => self.clients.claim());

self.addEventListener('fetch', (event) => {
  if (new URL(event.request.url).pathname.startsWith('/_files/')) {
    event.respondWith(
      self.caches.match(event.request.url).then((response) => response ?? new Response(null, { status: 404 })),
    );
  }
});
