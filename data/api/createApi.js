import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';
import {sendJson} from './sendJson.js';

/**
 * The server's API for one signed-in account. `refreshToken` has async `read()`
 * and `save(token)`. `onRenewed` gets the user after each refresh. `onRefused` is called when the server itself refuses the
 * refresh token, and never for a lack of signal.
 */
export function createApi({
  serverUrl,
  accessToken,
  refreshToken,
  onRenewed,
  onRefused,
  transport,
}) {
  let currentToken = accessToken;
  let refreshing = null;
  let isClosed = false;

  function refuseIfClosed() {
    if (isClosed) {
      throw new AppError('signed_out', t('common.signedOut'));
    }
  }

  async function exchangeRefreshToken() {
    try {
      const tokens = await sendJson(`${serverUrl}/auth/refresh`, {
        method: 'POST',
        body: {refresh_token: await refreshToken.read()},
        transport,
      });
      refuseIfClosed();
      await refreshToken.save(tokens.refresh_token);
      currentToken = tokens.access_token;
      onRenewed?.(tokens.user);
    } catch (error) {
      if (error.status === 401 && !isClosed) {
        currentToken = null;
        onRefused(error);
      }
      throw error;
    }
  }

  function refresh() {
    refreshing ??= exchangeRefreshToken().finally(() => {
      refreshing = null;
    });
    return refreshing;
  }

  /** Runs `call(headers)`, and once more after a refresh if it rejects with status 401. */
  async function authorized(call) {
    const attempt = async (token) => {
      refuseIfClosed();
      const answer = await call({authorization: `Bearer ${token}`});
      refuseIfClosed();
      return answer;
    };
    if (!currentToken) {
      await refresh();
    }
    const triedToken = currentToken;
    try {
      return await attempt(triedToken);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      if (!currentToken || currentToken === triedToken) {
        await refresh();
      }
      return attempt(currentToken);
    }
  }

  return {
    serverUrl,
    authorized,
    request: (path, options) =>
      authorized((headers) =>
        sendJson(serverUrl + path, {...options, headers, transport}),
      ),
    /** Drops every answer that is still on its way. */
    close() {
      isClosed = true;
    },
  };
}
