import Ajv from 'ajv';
import {AppError} from '../../logic/contract/AppError.js';
import {TABLES} from '../../logic/contract/tables.js';
import {textProblem} from '../../logic/contract/textRules.js';
import {readTime} from './readTime.js';

// A client that knows only the first published fields must not erase these.
const KEPT_WHEN_MISSING = ['series', 'position', 'utc_offset_minutes'];
const MARKER_FIELDS = ['id', 'updated_at', 'deleted_at'];

const ajv = new Ajv({allowUnionTypes: true});
const isTime = ({pattern}) => pattern === TABLES.sermons.updated_at.pattern;

// Lengths and blank text are left to textProblem, which words them as the forms do.
const compile = ({maxLength, default: _, ...schema}) =>
  ajv.compile(maxLength ? {type: schema.type} : schema);

const FIELDS = new Map(
  Object.entries(TABLES).map(([table, fields]) => [
    table,
    Object.entries(fields).map(([name, field]) => ({
      name,
      field,
      check: compile(field),
    })),
  ]),
);

export const invalidRow = (message) => new AppError('invalid_row', message);
export const isTable = (table) => FIELDS.has(table);
export const isId = compile(TABLES.sermons.id);

function readField(table, {name, field, check}, given) {
  const value = given ?? field.default;
  if (value === undefined) {
    throw invalidRow(
      field.maxLength ? textProblem(table, name, '') : `${name} is required.`,
    );
  }
  if (value !== null && isTime(field)) {
    const time = readTime(value);
    if (!time) {
      throw invalidRow(`${name} must be an ISO 8601 time with its zone.`);
    }
    return time;
  }
  const problem = check(value)
    ? textProblem(table, name, value)
    : `${name} ${check.errors[0].message}.`;
  if (problem) {
    throw invalidRow(problem);
  }
  return value;
}

function fillGap(name, given, heldRow) {
  if (name === 'created_at') {
    return heldRow?.created_at ?? given.updated_at;
  }
  return KEPT_WHEN_MISSING.includes(name) ? heldRow?.[name] : undefined;
}

function readFields(table, fields, given, heldRow) {
  const row = {};
  for (const field of fields) {
    const value = given[field.name];
    row[field.name] = readField(
      table,
      field,
      value === undefined ? fillGap(field.name, given, heldRow) : value,
    );
  }
  return row;
}

/** A pushed row with defaults filled in and every other field dropped. Throws `invalid_row`. */
export const readRow = (table, given, heldRow) =>
  readFields(table, FIELDS.get(table), given, heldRow);

/** Whether `given` is a delete that leaves out the row's content. */
export const isBareDelete = (table, given) =>
  Boolean(given.deleted_at) &&
  FIELDS.get(table).every(
    ({name}) => MARKER_FIELDS.includes(name) || given[name] === undefined,
  );

export const readMarker = (table, given) =>
  readFields(
    table,
    FIELDS.get(table).filter(({name}) => MARKER_FIELDS.includes(name)),
    given,
  );
