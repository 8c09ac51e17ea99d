export default [
  'ALTER TABLE engagements ADD COLUMN is_time_unknown INTEGER NOT NULL DEFAULT 0',
];
