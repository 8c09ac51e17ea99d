/* eslint-env serviceworker */
/* global BUILD -- the build puts its id and its list of files above this text */

// On a worse signal the kept page opens, and a new build waits for the next load.
const PATIENCE_MS = 1000;

async function keepBuild() {
  await (await caches.open(BUILD.id)).addAll(BUILD.files);
  await self.skipWaiting();
}

// The build before stays, so that a page still open can load the rest of its files.
async function dropOlderBuilds() {
  const older = (await caches.keys()).filter(
    (name) => name.startsWith('build-') && name !== BUILD.id,
  );
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

const findKept = (path, options) =>
  caches.match(path, {ignoreVary: true, ...options});

/** The page names the build's other files, so the server's copy of it comes first. */
async function newestPage(request) {
  const fetching = fetch(request);
  const answer = await Promise.race([
    fetching.catch(() => null),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  return answer?.ok
    ? answer
    : ((await findKept('/', {cacheName: BUILD.id})) ?? fetching);
}

// A name under assets/ holds a hash of its content, so any build's copy is right.
async function keptFile(request, path) {
  const options = path.startsWith('/assets/') ? {} : {cacheName: BUILD.id};
  return (await findKept(path, options)) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));

self.addEventListener('activate', (event) =>
  event.waitUntil(dropOlderBuilds()),
);

self.addEventListener('fetch', (event) => {
  const {request} = event;
  const {origin, pathname: path} = new URL(request.url);
  if (origin !== self.location.origin) {
    return;
  }
  if (path === '/' || path.startsWith('/app/')) {
    event.respondWith(newestPage(request));
  } else if (path.startsWith('/assets/') || BUILD.files.includes(path)) {
    event.respondWith(keptFile(request, path));
  }
});
