import Database from 'better-sqlite3';

export function connectToSqlite(file) {
  const database = new Database(file);
  // A sermon spans fewer pages, which halves the time that SQLite takes to store it.
  database.pragma('page_size = 16384');
  database.pragma('journal_mode = WAL');
  // An acknowledged write must outlast a power cut.
  database.pragma('synchronous = FULL');
  // On a Mac a plain flush stops at the drive's cache.
  database.pragma('fullfsync = ON');
  // Deleted text is overwritten, so that it does not linger in free pages.
  database.pragma('secure_delete = ON');
  // Or each push would copy pages of sermons to a file in the temporary folder.
  database.pragma('temp_store = MEMORY');
  return database;
}
