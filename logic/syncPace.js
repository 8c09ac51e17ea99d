/** When the open app syncs by itself. */
export const SYNC_PACE = {
  afterSaveMs: 500,
  afterTypingMs: 2000,
  whileTypingMs: 12_000,
  whileOpenMs: 30_000,
};
