const PRAGMAS = [
  'journal_mode = WAL',
  // With NORMAL, a flat battery could undo a save that the user has seen succeed.
  'synchronous = FULL',
  // On Apple devices a plain flush stops at the drive's cache.
  'fullfsync = ON',
  'journal_size_limit = 8388608',
  'cache_size = -32768',
  // Neither Android nor a browser gives SQLite a folder for temporary files.
  'temp_store = MEMORY',
  'busy_timeout = 5000',
];

/** Sets up an op-sqlite database, and returns the part of it that the app uses. */
export async function tuneConnection(database) {
  try {
    for (const pragma of PRAGMAS) {
      await database.execute(`PRAGMA ${pragma}`);
    }
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return {
    execute: (sql, values) => database.execute(sql, values),
    close: () => database.closeAsync(),
  };
}
