import {AppError} from '../../logic/contract/AppError.js';
import {PAGING} from '../../logic/contract/paging.js';
import {SLUG} from '../../logic/contract/tables.js';
import {objectWith} from '../http/validation.js';
import {pullChanges} from '../records/pull.js';
import {pushChanges} from '../records/push.js';
import {readTime} from '../records/readTime.js';
import {shortName} from '../records/readWrite.js';
import {findSlugOwner, slugTaken} from '../records/slugs.js';
import {pullSchema, pushSchema} from './syncSchemas.js';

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

export default async function syncRoutes(app) {
  const {db, now, settings} = app;
  // The answers' schemas only describe them. Serialising by them would drop rows' fields.
  app.setSerializerCompiler(() => JSON.stringify);

  app.post(
    '/sync/push',
    {
      bodyLimit: PAGING.pushBodyBytes,
      schema: pushSchema,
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
    {schema: pullSchema},
    async ({ownerId, query}, reply) => {
      const page = await pullChanges(db, ownerId, readPullQuery(query), now);
      return reply.type('application/json; charset=utf-8').send(page);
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
