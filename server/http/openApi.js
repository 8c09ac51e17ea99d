import swagger from '@fastify/swagger';
import {TABLES} from '../../logic/contract/tables.js';
import {version} from '../version.js';
import {objectWith} from './validation.js';

const FAILURE = {
  description: 'A refusal or a failure',
  ...objectWith({code: {type: 'string'}, message: {type: 'string'}}),
};

const describeRow = (fields) => ({
  type: 'object',
  required: Object.keys(fields).filter(
    (name) => !('default' in fields[name]) && name !== 'created_at',
  ),
  properties: fields,
});

/** Builds the OpenAPI description from the schemas of the routes added later. */
export const describeApi = (app) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Sermon Library', version},
      components: {
        schemas: Object.fromEntries(
          Object.entries(TABLES).map(([table, fields]) => [
            table,
            describeRow(fields),
          ]),
        ),
        securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: ({schema, url, route}) => ({
      url,
      schema: {
        ...schema,
        security: route.config?.isPublic ? [] : [{accessToken: []}],
        response: {
          ...(schema?.response ?? {200: {description: 'Success'}}),
          default: FAILURE,
        },
      },
    }),
  });
