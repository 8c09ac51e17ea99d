/** When the open app syncs by itself. */
export const SYNC_PACE = {
  afterSaveMs: 500,
  // Typing gets a few quick syncs, and then a steady pace.
  afterTypingMs: 2000,
  quickSyncs: 4,
  whileTypingMs: 12_000,
  whileOpenMs: 30_000,
};
