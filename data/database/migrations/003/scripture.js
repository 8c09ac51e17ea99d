export default [
  // The Scripture tab counts sermon_spans.
  'DROP INDEX scripture_refs_by_book',
  `CREATE INDEX scripture_refs_label_only ON scripture_refs (label, sermon_id)
    WHERE book_code IS NULL AND deleted_at IS NULL`,
];
