import {findTokenOwner, signInNeeded} from '../accounts/sessions.js';

/** Guards every route that lacks `config.isPublic`, before its body is read. */
export function requireSignIn(app) {
  app.decorateRequest('ownerId', null);
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.ownerId = token && (await findTokenOwner(app.db, token, app.now()));
    if (!request.ownerId) {
      throw signInNeeded();
    }
  });
}
