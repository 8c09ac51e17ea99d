import {join, sep} from 'node:path';
import serveFolder from '@fastify/static';

/** The browser build. Only files under assets/ have a hash in their names. */
export default async function webAppRoutes(app) {
  const root = app.settings.webDir;
  const hashedFolder = join(root, 'assets') + sep;
  app.addHook('onRoute', (route) => {
    route.config = {...route.config, isPublic: true};
  });
  await app.register(serveFolder, {
    root,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        file.startsWith(hashedFolder)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      ),
  });
  // Each screen's address is under /app/, and is the same page.
  app.get('/app/*', {schema: {hide: true}}, (request, reply) =>
    reply.sendFile('index.html'),
  );
}
