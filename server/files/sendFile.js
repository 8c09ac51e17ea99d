import {notFound} from '../http/errors.js';

/** Sends an uploaded file in a way that no browser will run or show as a page. */
export async function sendFile(reply, blobs, file) {
  const stream = file?.blob_id && (await blobs.get(file.blob_id));
  if (!stream) {
    throw notFound('That file is not on the server.');
  }
  return reply
    .headers({
      'content-type': file.mime,
      'content-length': file.size_bytes,
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
    })
    .send(stream);
}
