import Ajv from 'ajv';
import {AppError} from '../../logic/contract/AppError.js';
import {isAddedField} from '../../logic/contract/fieldsByAge.js';
import {TABLES} from '../../logic/contract/tables.js';
import {textProblem} from '../../logic/contract/textRules.js';
import {readTime} from './readTime.js';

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

export function readTimeField(name, given) {
  const time = readTime(given);
  if (!time) {
    throw invalidRow(`${name} must be an ISO 8601 time with its zone.`);
  }
  return time;
}

function orDefault(table, {name, field}, given) {
  const value = given ?? field.default;
  if (value === undefined) {
    throw invalidRow(
      field.maxLength ? textProblem(table, name, '') : `${name} is required.`,
    );
  }
  return value;
}

function readField(table, described, given) {
  const {name, field, check} = described;
  const value = orDefault(table, described, given);
  if (value !== null && isTime(field)) {
    return readTimeField(name, value);
  }
  const problem = check(value)
    ? textProblem(table, name, value)
    : `${name} ${check.errors[0].message}.`;
  if (problem) {
    throw invalidRow(problem);
  }
  return value;
}

/** The known fields that a pushed row has, and always its two times. Throws `invalid_row`. */
export function readRow(table, given) {
  const row = {};
  for (const field of FIELDS.get(table)) {
    const {name} = field;
    if (given[name] !== undefined || /^(updated|deleted)_at$/.test(name)) {
      row[name] = readField(table, field, given[name]);
    }
  }
  return row;
}

/**
 * A new row with defaults filled in, or throws `invalid_row`. A field that an older
 * client cannot know of stays out, so that it is not taken for that client's choice.
 */
export function withDefaults(table, given) {
  const row = {};
  for (const field of FIELDS.get(table)) {
    const {name} = field;
    const fallback = name === 'created_at' ? given.updated_at : undefined;
    if (name in given || !isAddedField(table, name)) {
      row[name] = orDefault(table, field, given[name] ?? fallback);
    }
  }
  return row;
}
