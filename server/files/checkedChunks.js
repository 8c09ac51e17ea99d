import {matchesType, SNIFF_BYTES} from '../../logic/attachments/fileTypes.js';
import {AppError} from '../../logic/contract/AppError.js';

const wrongSize = (size, isOver) =>
  new AppError(
    isOver ? 'too_large' : 'incomplete_upload',
    `The upload has ${isOver ? 'more' : 'fewer'} than the ${size} bytes announced.`,
    {status: isOver ? 413 : 400},
  );

async function* countedChunks(chunks, size) {
  let received = 0;
  try {
    for await (const chunk of chunks) {
      received += chunk.length;
      if (received > size) {
        break;
      }
      yield chunk;
    }
  } catch {
    // The sender went away, which is no fault of the server's.
    throw wrongSize(size, false);
  }
  if (received !== size) {
    throw wrongSize(size, received > size);
  }
}

function checkType(start, mime) {
  if (!matchesType(start, mime)) {
    throw new AppError('unsupported_type', `The file is not ${mime}.`, {
      status: 415,
    });
  }
}

/** Passes an upload on, and throws as soon as it differs from what was announced. */
export async function* checkedChunks(chunks, {mime, size_bytes}) {
  let start = Buffer.alloc(0);
  for await (const chunk of countedChunks(chunks, size_bytes)) {
    if (start.length >= SNIFF_BYTES) {
      yield chunk;
      continue;
    }
    start = Buffer.concat([start, chunk]);
    if (start.length >= SNIFF_BYTES) {
      checkType(start, mime);
      yield start;
    }
  }
  if (start.length < SNIFF_BYTES) {
    checkType(start, mime);
    yield start;
  }
}
