import {downloadFailure, unreadableFile} from './fileErrors.js';

// In a browser a picked file is `{name, size, blob}`.

export async function readPickedBytes(
  picked,
  {offset = 0, length = picked.size} = {},
) {
  try {
    const part = picked.blob.slice(offset, offset + length);
    return new Uint8Array(await part.arrayBuffer());
  } catch {
    throw unreadableFile(picked);
  }
}

export const pickedFromBytes = async ({name, bytes}) => ({
  name,
  size: bytes.length,
  blob: new Blob([bytes]),
});

/** The browser made no copy. */
export async function releasePicked() {}

export async function downloadFile({name, url, headers, timeoutMs}) {
  let response;
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    response = await fetch(url, {headers, signal, cache: 'no-store'});
    if (response.ok) {
      const blob = await response.blob();
      return {name, size: blob.size, blob};
    }
  } catch {
    throw downloadFailure();
  }
  throw downloadFailure(response.status);
}
