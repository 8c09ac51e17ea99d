import {sendJson} from '../api/sendJson.js';
import {clearSecret, readSecret, saveSecret} from '../device/secrets.js';

const REFRESH_TOKEN = 'refresh-token';
const RETIRED_TOKENS = 'retired-tokens';

export const refreshToken = {
  read: () => readSecret(REFRESH_TOKEN),
  save: (token) => saveSecret(REFRESH_TOKEN, token),
};

/** A refresh token starts with its account's id. */
export const readTokenAccountId = async () =>
  (await refreshToken.read())?.split('.')[0];

/** Why the server refuses an account's id alone, or null if it does not answer. */
export const askAfterAccount = ({account, serverUrl}) =>
  sendJson(`${serverUrl}/auth/refresh`, {
    method: 'POST',
    body: {refresh_token: account.id},
  }).then(
    () => null,
    (error) => (error.status === 401 ? error : null),
  );

const readRetired = async () =>
  JSON.parse((await readSecret(RETIRED_TOKENS)) ?? '[]');

const saveRetired = (tokens) =>
  tokens.length
    ? saveSecret(RETIRED_TOKENS, JSON.stringify(tokens))
    : clearSecret(RETIRED_TOKENS);

/** Stops using the refresh token. It is kept only until the server can be told to revoke it. */
export async function retireRefreshToken(serverUrl) {
  const token = await refreshToken.read();
  if (token) {
    await saveRetired([...(await readRetired()), {serverUrl, token}]);
    await clearSecret(REFRESH_TOKEN);
  }
}

async function revoke({serverUrl, token}) {
  await sendJson(`${serverUrl}/auth/signout`, {
    method: 'POST',
    body: {refresh_token: token},
  });
  await saveRetired(
    (await readRetired()).filter((retired) => retired.token !== token),
  );
}

/** A token whose server cannot be reached waits for the next launch or sign-in, and holds up no other. */
export async function revokeRetiredTokens() {
  for (const retired of await readRetired()) {
    await revoke(retired).catch(() => {});
  }
}
