import {LIMITS} from '../../logic/contract/limits.js';
import {PAGING} from '../../logic/contract/paging.js';
import {TABLES} from '../../logic/contract/tables.js';
import {objectWith} from '../http/validation.js';

const described = (description, rules) => ({
  type: 'string',
  description,
  ...rules,
});
const aSwitch = (description) =>
  described(description, {enum: ['true', 'false']});

// Rows are checked one by one, so that a bad one does not refuse the others.
const pushBody = {
  type: 'object',
  required: ['device_id', 'changes'],
  properties: {
    device_id: {type: 'string', minLength: 1, maxLength: LIMITS.shortText},
    device_name: {type: ['string', 'null']},
    epoch: {
      type: ['string', 'null'],
      description: 'If this is not the current epoch, nothing is applied',
    },
    changes: {
      type: 'array',
      maxItems: PAGING.mostPushedRows,
      items: {
        description:
          '{table, base_updated_at, changed?, row}, where `changed` names the fields to apply, and `row` follows the schema named `table` under components',
      },
    },
  },
};

const pullQuery = {
  type: 'object',
  properties: {
    since: described('last_pulled_at from the page before'),
    max_bytes: described('The size of the page', {pattern: '^[1-9]\\d{0,9}$'}),
    skip: described(
      '`written` ranges to leave out, as after_through, with commas between',
    ),
    preview: aSwitch('Begin with the latest sermons'),
    count: aSwitch(
      'Add `total`, the rows to come, when there is more than a page',
    ),
  },
};

const text = {type: 'string'};
const textOrNull = {type: ['string', 'null']};
const time = {type: 'string', format: 'date-time'};
const listOf = (items) => ({type: 'array', items});
const row = {
  description:
    'Follows the schema named `table` under components. A purged row has only these fields',
  ...objectWith({id: text, updated_at: time, deleted_at: textOrNull}),
};
const edits = {
  type: 'object',
  description:
    'When each field was edited, and on which device. `*` stands for the others',
  additionalProperties: objectWith({at: time}, {by: text, device: text}),
};
const fields = {
  type: 'object',
  description: 'The fields of each table that this server stores',
  additionalProperties: listOf(text),
};
const purged = {enum: ['deleted', 'with_sermon']};

const result = objectWith(
  {
    table: textOrNull,
    id: textOrNull,
    outcome: {enum: ['applied', 'superseded', 'rejected']},
  },
  {
    updated_at: time,
    row,
    purged,
    edits,
    version: row,
    versions: listOf(row),
    error: objectWith({code: text, message: text}),
  },
);

export const pushSchema = {
  summary: 'Send changed rows',
  body: pushBody,
  response: {
    200: {
      description: 'What became of each change, in order',
      ...objectWith(
        {server_time: time, epoch: text, fields, results: listOf(result)},
        {written: listOf(time)},
      ),
    },
  },
};

export const pullSchema = {
  summary: 'Fetch a page of changed rows',
  querystring: pullQuery,
  response: {
    200: {
      description: 'The rows that changed after `since`',
      ...objectWith(
        {
          changes: listOf(
            objectWith(
              {table: {enum: Object.keys(TABLES)}, row},
              {edits, purged},
            ),
          ),
          last_pulled_at: time,
          has_more: {type: 'boolean'},
          epoch: text,
          fields,
          server_time: time,
        },
        {total: {type: 'integer'}},
      ),
    },
  },
};
