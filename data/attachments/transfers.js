import {ALLOWED_MIMES, matchesType} from '../../logic/attachments/fileTypes.js';
import {AppError} from '../../logic/contract/AppError.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';
import {sendJson} from '../api/sendJson.js';
import {recordDownloadedFile} from '../database/localFiles.js';
import {downloadFile, releasePicked} from '../device/files.js';
import {findKeptBody, findKeptUri, keepPicked} from '../device/keptFiles.js';
import {transport} from '../device/transport.js';
import {keptFile, readFirstBytes} from './localCopies.js';

const SLOWEST_BYTES_PER_MS = 20;
const timeAllowedFor = (bytes = LIMITS.attachmentBytes) =>
  30_000 + Math.ceil(bytes / SLOWEST_BYTES_PER_MS);

/** Resolves once the server has confirmed that it holds the file. */
export async function uploadFile({db, api}, {storage_key, mime, size_bytes}) {
  const {uploaded, upload} = await api.request('/files', {
    method: 'POST',
    body: {storage_key, mime, size_bytes},
  });
  if (uploaded) {
    return;
  }
  const body = await findKeptBody(keptFile(db, storage_key));
  if (!body) {
    throw new AppError('copy_lost', t('attachments.copyLost'));
  }
  await api.authorized((headers) =>
    sendJson(api.serverUrl + upload.url, {
      method: upload.method,
      headers: {...headers, 'content-type': mime},
      timeoutMs: timeAllowedFor(size_bytes),
      transport: (url, request) => transport(url, {...request, body}),
    }),
  );
}

// A Wi-Fi sign-in page also answers 200, and must not be kept as the file.
async function confirmType(picked, {mime, size_bytes = picked.size}) {
  const bytes = await readFirstBytes(picked);
  const expected = mime
    ? [mime]
    : ALLOWED_MIMES.filter((type) => type.startsWith('image/'));
  const found = expected.find((type) => matchesType(bytes, type));
  if (!found || picked.size !== size_bytes) {
    throw new AppError('bad_answer', t('attachments.damaged'));
  }
  return found;
}

async function download({db, api}, file) {
  const {storage_key, file_name: name, size_bytes} = file;
  let picked;
  try {
    // After a sign-out this rejects even though the bytes have arrived.
    await api.authorized(async (headers) => {
      picked = await downloadFile({
        name,
        url: `${api.serverUrl}/files/${storage_key}`,
        headers,
        timeoutMs: timeAllowedFor(size_bytes),
      });
    });
    const mime = await confirmType(picked, file);
    await keepPicked(picked, keptFile(db, storage_key, mime));
    await recordDownloadedFile(db, {
      storage_key,
      mime,
      size_bytes: picked.size,
    });
  } finally {
    if (picked) {
      await releasePicked(picked);
    }
  }
}

/**
 * The address of this device's copy of a file, which is fetched first if there
 * is none. A profile photo has no `mime` or `size_bytes` to go by.
 */
export async function ensureCopy(library, file) {
  const findUri = () => findKeptUri(keptFile(library.db, file.storage_key));
  const uri = await findUri();
  if (uri) {
    return uri;
  }
  try {
    await download(library, file);
  } catch (error) {
    const words = {name: file.file_name, cause: error.message};
    throw new AppError(
      error.code,
      t(
        `attachments.${error.status === 404 ? 'notUploadedYet' : 'notDownloaded'}`,
        words,
      ),
    );
  }
  return findUri();
}
