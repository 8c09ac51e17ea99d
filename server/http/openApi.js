import swagger from '@fastify/swagger';
import {version} from '../version.js';
import {objectWith} from './validation.js';

const FAILURE = {
  description: 'A refusal or a failure',
  ...objectWith({code: {type: 'string'}, message: {type: 'string'}}),
};

/** Builds the OpenAPI description from the schemas of the routes added later. */
export const describeApi = (app) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Sermon Library', version},
      components: {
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
