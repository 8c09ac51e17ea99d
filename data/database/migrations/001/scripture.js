const PARSED = 'deleted_at IS NULL AND book_code IS NOT NULL';

// These cover the Scripture tab and Study Help, so that neither reads the table itself.
export default [
  `CREATE INDEX scripture_refs_by_book ON scripture_refs
    (book_code, sermon_id, chapter, chapter_end, deleted_at) WHERE ${PARSED}`,
  `CREATE INDEX scripture_refs_by_passage ON scripture_refs
    (book_code, chapter_end, chapter, verse_start, verse_end, sermon_id, deleted_at)
    WHERE ${PARSED}`,
];
