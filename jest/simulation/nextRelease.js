// A field and a table that the product lacks, added by the recipe in
// docs/architecture.md. Import this first: modules read TABLES as they load.
import {MIGRATIONS} from '../../data/database/migrations/index.js';
import {FIELD_NAMES, TABLES} from '../../logic/contract/tables.js';

export const FIELDS_BEFORE = JSON.parse(JSON.stringify(FIELD_NAMES));

const remark = {type: 'string', maxLength: 50, default: ''};
TABLES.sermons.remark = remark;
TABLES.remarks = {...TABLES.sermon_themes, remark};
FIELD_NAMES.sermons.push('remark');
FIELD_NAMES.remarks = [...FIELD_NAMES.sermon_themes, 'remark'];

MIGRATIONS.push([
  "ALTER TABLE sermons ADD COLUMN remark TEXT NOT NULL DEFAULT ''",
  `CREATE TABLE remarks (id TEXT NOT NULL UNIQUE, updated_at TEXT NOT NULL,
    deleted_at TEXT, sermon_id TEXT NOT NULL, theme_id TEXT NOT NULL, remark TEXT NOT NULL)`,
]);
