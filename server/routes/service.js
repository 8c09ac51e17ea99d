import {version} from '../version.js';

export default async function serviceRoutes(app) {
  app.get(
    '/health',
    {
      config: {isPublic: true},
      schema: {summary: 'Check that the server can reach its database'},
    },
    async () => {
      await app.db.selectFrom('users').select('id').limit(1).execute();
      return {status: 'ok', version};
    },
  );

  app.get(
    '/openapi.json',
    {config: {isPublic: true}, schema: {summary: 'Describe this API'}},
    async () => app.swagger(),
  );
}
