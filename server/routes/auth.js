import {ACCOUNT_FIELDS} from '../../logic/contract/accounts.js';
import {AppError} from '../../logic/contract/AppError.js';
import {limitGuesses, limitSignUps} from '../accounts/rateLimits.js';
import {closeSession, openSession, renewSession} from '../accounts/sessions.js';
import {createUser, findUser, foldEmail} from '../accounts/users.js';
import {objectWith, withoutNul} from '../http/validation.js';

const text = {type: 'string'};
const email = withoutNul(ACCOUNT_FIELDS.email);
const withRefreshToken = objectWith({refresh_token: text});

// Only the fields named here are sent, which keeps the password hash private.
const signedIn = {
  200: {
    description: 'The account and its new tokens',
    ...objectWith({
      user: objectWith({
        id: text,
        email: text,
        display_name: text,
        created_at: text,
      }),
      access_token: text,
      refresh_token: text,
    }),
  },
};

export default async function authRoutes(app) {
  const {db, now, passwords} = app;

  app.post(
    '/auth/signup',
    {
      config: {isPublic: true, rateLimit: {}},
      schema: {
        summary: 'Create an account and sign in',
        body: objectWith({
          email,
          password: ACCOUNT_FIELDS.password,
          display_name: withoutNul(ACCOUNT_FIELDS.display_name),
        }),
        response: signedIn,
      },
    },
    async ({body, ip}) => {
      const passwordHash = await passwords.hash(body.password);
      const user = await limitSignUps(app, ip, (trx) =>
        createUser(trx, {
          email: body.email,
          displayName: body.display_name,
          passwordHash,
          now: now(),
        }),
      );
      return openSession(db, user, now());
    },
  );

  app.post(
    '/auth/signin',
    {
      config: {isPublic: true, rateLimit: {}},
      schema: {
        summary: 'Sign in',
        body: objectWith({email, password: ACCOUNT_FIELDS.current_password}),
        response: signedIn,
      },
    },
    async ({body, ip}) => {
      const folded = foldEmail(body.email);
      const user = await findUser(db, {email: folded});
      // Guesses count against one password, so a reset ends a lock-out.
      const target = user?.password_hash ?? folded;
      const isRight = await limitGuesses(app, {target, ip}, () =>
        passwords.matches(body.password, user?.password_hash),
      );
      if (!isRight) {
        throw new AppError(
          'wrong_credentials',
          'That e-mail or password is wrong.',
          {status: 401},
        );
      }
      return openSession(db, user, now());
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: withRefreshToken,
        response: signedIn,
      },
    },
    ({body}) => renewSession(db, body.refresh_token, now()),
  );

  app.post(
    '/auth/signout',
    {
      config: {isPublic: true},
      schema: {summary: "Revoke one device's tokens", body: withRefreshToken},
    },
    async ({body}) => {
      await closeSession(db, body.refresh_token);
      return {};
    },
  );
}
