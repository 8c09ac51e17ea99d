/* eslint-env serviceworker */
/* global BUILD -- the build puts its id and its list of files above this text */

// A new build waits until the old one's tabs are closed, so that an open page
// can always load the rest of its own files.
self.addEventListener('install', (event) => {
  event.waitUntil(
    caches.open(BUILD.id).then((cache) => cache.addAll(BUILD.files)),
  );
});

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter(
    (name) => name.startsWith('build-') && name !== BUILD.id,
  );
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

self.addEventListener('activate', (event) =>
  event.waitUntil(dropOlderBuilds()),
);

self.addEventListener('fetch', (event) => {
  const {origin, pathname} = new URL(event.request.url);
  if (origin === self.location.origin && BUILD.files.includes(pathname)) {
    event.respondWith(
      caches
        .match(pathname, {cacheName: BUILD.id, ignoreVary: true})
        .then((kept) => kept ?? fetch(event.request)),
    );
  }
});
