import {AppError} from '../../logic/contract/AppError.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {PAGING} from '../../logic/contract/paging.js';
import {SLUG} from '../../logic/contract/tables.js';
import {objectWith} from '../http/validation.js';
import {pullChanges} from '../records/pull.js';
import {pushChanges} from '../records/push.js';
import {readTime} from '../records/readTime.js';
import {findSlugOwner, slugTaken} from '../records/slugs.js';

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
      items: {description: '{table, base_updated_at, row}'},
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

function readStamp(name, text) {
  const time = readTime(text);
  if (!time) {
    throw new AppError(
      'invalid_request',
      `${name} must be an ISO 8601 time with its zone.`,
    );
  }
  return Date.parse(time);
}

function readRange(text) {
  const [after, through] = text.split('_');
  return [readStamp('skip', after), readStamp('skip', through)];
}

const readPullQuery = ({since, skip, max_bytes, preview, count}) => ({
  since: since ? readStamp('since', since) : 0,
  skip: skip ? skip.split(',', PAGING.mostSkippedRanges).map(readRange) : [],
  maxBytes: Math.min(
    Number(max_bytes ?? PAGING.defaultBytes),
    PAGING.mostBytes,
  ),
  preview: preview === 'true' && !since,
  count: count === 'true',
});

const shortName = (name) =>
  [...(name ?? '').slice(0, 2 * LIMITS.shortText)]
    .slice(0, LIMITS.shortText)
    .join('');

export default async function syncRoutes(app) {
  const {db, now, settings} = app;

  app.post(
    '/sync/push',
    {
      bodyLimit: PAGING.pushBodyBytes,
      schema: {summary: 'Send changed rows', body: pushBody},
    },
    ({ownerId, body}) =>
      pushChanges(
        db,
        ownerId,
        {...body, device_name: shortName(body.device_name)},
        {clock: now, quotaBytes: settings.quotaBytes},
      ),
  );

  app.get(
    '/sync/pull',
    {schema: {summary: 'Fetch a page of changed rows', querystring: pullQuery}},
    async ({ownerId, query}, reply) => {
      const page = await pullChanges(db, ownerId, readPullQuery(query), now);
      return reply
        .type('application/json; charset=utf-8')
        .send(Buffer.from(page));
    },
  );

  app.get(
    '/profile/slug/:slug',
    {
      schema: {
        summary: 'Check that a link name is free',
        params: objectWith({slug: SLUG}),
      },
    },
    async ({ownerId, params: {slug}}) => {
      if (![null, ownerId].includes(await findSlugOwner(db, slug))) {
        throw slugTaken();
      }
      return {slug};
    },
  );
}
