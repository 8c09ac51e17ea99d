import {findTokenSession, signInNeeded} from '../accounts/sessions.js';

/** Guards every route that lacks `config.isPublic`, before its body is read. */
export function requireSignIn(app) {
  app.decorateRequest('ownerId', null);
  app.decorateRequest('sessionHash', null);
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await findTokenSession(app.db, token, app.now()));
    if (!session) {
      throw signInNeeded();
    }
    request.ownerId = session.owner_id;
    request.sessionHash = session.session_hash;
  });
}
