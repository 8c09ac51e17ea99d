import {privacyPage} from '../pages/privacyPage.js';
import {sendPage} from '../pages/sendPage.js';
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
    '/privacy',
    {config: {isPublic: true}, schema: {summary: 'Show the privacy policy'}},
    async (request, reply) => {
      const {privacyUrl} = app.settings;
      return privacyUrl
        ? reply.redirect(privacyUrl)
        : sendPage(reply, privacyPage);
    },
  );

  app.get(
    '/openapi.json',
    {config: {isPublic: true}, schema: {summary: 'Describe this API'}},
    async () => app.swagger(),
  );
}
