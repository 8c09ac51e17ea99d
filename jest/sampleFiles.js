export const MEGABYTE = 1024 * 1024;

/** `size` bytes that start with `signature`. */
export const bytesStarting = (signature, size = 2000) =>
  Buffer.concat([
    Buffer.from(signature, 'latin1'),
    Buffer.alloc(size - signature.length, 'sermon'),
  ]);

export const pdfBytes = (size) => bytesStarting('%PDF-1.7\n', size);
export const jpegBytes = (size) => bytesStarting('\xff\xd8\xff\xe0\0', size);
export const heicBytes = (size) => bytesStarting('\0\0\0\x18ftypheic', size);
