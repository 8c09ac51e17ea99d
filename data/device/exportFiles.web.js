export function createExportFile(name, mime) {
  const parts = [];
  return {
    // The browser holds a Blob outside the page's memory, on disk if need be.
    async append(piece) {
      parts.push(new Blob([piece]));
    },
    finish: async () => ({name, mime, blob: new Blob(parts, {type: mime})}),
  };
}

/** The browser keeps nothing but what the user downloaded. */
export async function clearExportFiles() {}
