import {throwWriteFailure} from './fileErrors.js';
import {saveAs} from './saveAs.web.js';

// Cache Storage holds whole files on disk, in every browser, across reloads.
const cacheName = (libraryId) => `attachments-${libraryId}`;
const openCache = ({libraryId}) => caches.open(cacheName(libraryId));
const entryOf = ({libraryId, key}) =>
  `/kept/${libraryId}/${encodeURIComponent(key)}`;
const uris = new Map();

function forgetUris(isForgotten) {
  for (const entry of [...uris.keys()].filter(isForgotten)) {
    URL.revokeObjectURL(uris.get(entry));
    uris.delete(entry);
  }
}

export async function keepPicked(picked, file) {
  const headers = {'content-type': file.mime};
  try {
    const cache = await openCache(file);
    await cache.put(entryOf(file), new Response(picked.blob, {headers}));
  } catch (error) {
    throwWriteFailure(error);
  }
}

export async function findKeptBody(file) {
  const response = await caches.match(entryOf(file));
  return response ? response.blob() : null;
}

export async function findKeptUri(file) {
  const entry = entryOf(file);
  const blob = uris.has(entry) ? null : await findKeptBody(file);
  if (blob && !uris.has(entry)) {
    uris.set(entry, URL.createObjectURL(blob));
  }
  return uris.get(entry) ?? null;
}

export const openKept = async ({uri, name}) => saveAs(uri, name);

export async function removeKept(file) {
  forgetUris((entry) => entry === entryOf(file));
  await (await openCache(file)).delete(entryOf(file));
}

export async function removeAllKept(libraryId) {
  forgetUris((entry) => entry.startsWith(entryOf({libraryId, key: ''})));
  await caches.delete(cacheName(libraryId));
}
