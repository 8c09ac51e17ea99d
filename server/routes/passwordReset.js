import {ACCOUNT_FIELDS} from '../../logic/contract/accounts.js';
import {
  checkResetToken,
  createResetToken,
  resetPassword,
} from '../accounts/passwordReset.js';
import {limitResets} from '../accounts/rateLimits.js';
import {foldEmail} from '../accounts/users.js';
import {sendError} from '../http/errors.js';
import {objectWith, withoutNul} from '../http/validation.js';
import {newPasswordPage} from '../pages/newPasswordPage.js';
import {noticePage, sendPage} from '../pages/sendPage.js';

const FORM = 'application/x-www-form-urlencoded';
const PAGE_PATH = '/auth/new-password';
const token = {type: 'string'};

/** Shows a person in a browser what went wrong, as a page. */
function showProblem(error, request, reply) {
  if (error.code === 'link_expired') {
    const page = noticePage('This link no longer works', error.message);
    return sendPage(reply.code(error.status), page);
  }
  if (error.validation && typeof request.body?.token === 'string') {
    const form = {token: request.body.token, problem: error.message};
    return sendPage(reply.code(400), newPasswordPage(form));
  }
  if (error.validation && request.method === 'GET') {
    const page = noticePage(
      'This link is not complete',
      'Open the whole link from the e-mail, or ask for a new one in the app.',
    );
    return sendPage(reply.code(400), page);
  }
  return sendError(error, request, reply);
}

export default async function passwordResetRoutes(app) {
  const {db, now, settings} = app;
  const sending = new Set();
  app.addHook('onClose', () => Promise.all(sending));
  app.addContentTypeParser(FORM, {parseAs: 'string'}, async (request, text) =>
    Object.fromEntries(new URLSearchParams(text)),
  );

  async function sendLink(email) {
    const secret = await createResetToken(db, email, now());
    if (secret) {
      // The Host header is the sender's to choose, so it is never used.
      const origin = settings.publicUrl ?? app.listeningOrigin;
      const link = `${origin}${PAGE_PATH}?token=${secret}`;
      await app.sendResetLink({email, link});
    }
  }

  app.post(
    '/auth/reset',
    {
      config: {isPublic: true, rateLimit: {}},
      schema: {
        summary: 'Send a reset link, if the address has an account',
        body: objectWith({email: withoutNul(ACCOUNT_FIELDS.email)}),
      },
    },
    async ({body, log}) => {
      const email = foldEmail(body.email);
      await limitResets(app, email);
      // Waiting for the mail would show, by the delay, who has an account.
      const job = sendLink(email)
        .catch((err) => log.error({err}, 'the reset link was not sent'))
        .finally(() => sending.delete(job));
      sending.add(job);
      return {};
    },
  );

  app.get(
    PAGE_PATH,
    {
      config: {isPublic: true},
      errorHandler: showProblem,
      schema: {
        summary: 'Show the page that a reset link opens',
        querystring: objectWith({token}),
      },
    },
    async ({query}, reply) => {
      await checkResetToken(db, query.token, now());
      return sendPage(reply, newPasswordPage({token: query.token}));
    },
  );

  app.post(
    PAGE_PATH,
    {
      config: {isPublic: true},
      errorHandler: showProblem,
      schema: {
        summary: 'Set a new password and sign every device out',
        consumes: [FORM, 'application/json'],
        body: objectWith({token, password: ACCOUNT_FIELDS.password}),
      },
    },
    async ({body}, reply) => {
      await resetPassword(app, body);
      return sendPage(
        reply,
        noticePage(
          'Your password has been changed',
          'Open Sermon Library and sign in with the new one.',
        ),
      );
    },
  );
}
