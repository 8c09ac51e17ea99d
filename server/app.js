import Fastify from 'fastify';
import {createPasswords} from './accounts/passwords.js';
import {limitRequests} from './accounts/rateLimits.js';
import {notFound, sendError} from './http/errors.js';
import {setHeaders} from './http/headers.js';
import {acceptJsonBodies} from './http/jsonBodies.js';
import {logAnswer, loggerOptions} from './http/logging.js';
import {describeApi} from './http/openApi.js';
import {requireSignIn} from './http/requireSignIn.js';
import {finishRequestsOnClose} from './http/shutdown.js';
import {explainInvalid} from './http/validation.js';
import accountRoutes from './routes/account.js';
import authRoutes from './routes/auth.js';
import fileRoutes from './routes/files.js';
import passwordResetRoutes from './routes/passwordReset.js';
import publicProfileRoutes from './routes/publicProfile.js';
import serviceRoutes from './routes/service.js';
import syncRoutes from './routes/sync.js';
import webAppRoutes from './routes/webApp.js';

const ROUTES = [
  authRoutes,
  passwordResetRoutes,
  accountRoutes,
  fileRoutes,
  publicProfileRoutes,
  serviceRoutes,
  syncRoutes,
  webAppRoutes,
];

// A route that takes rows or a file sets its own limit.
const BODY_LIMIT_BYTES = 16 * 1024;
const SLOWEST_UPLOAD_MS = 30 * 60 * 1000;

/** The whole server, not yet listening. Its routes reach these parts on `app`. */
export async function buildApp({
  settings,
  db,
  blobs,
  sendResetLink,
  now = Date.now,
  passwords = createPasswords(),
  logStream = process.stderr,
}) {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new Fastify.LogController({disableRequestLogging: true}),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    // Coercion would turn null into 0 and "".
    ajv: {customOptions: {coerceTypes: false, allowUnionTypes: true}},
    schemaErrorFormatter: explainInvalid,
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  const parts = {settings, db, blobs, sendResetLink, now, passwords};
  Object.entries(parts).forEach(([name, part]) => app.decorate(name, part));

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw notFound();
  });
  app.addHook('onResponse', logAnswer);
  finishRequestsOnClose(app);
  acceptJsonBodies(app);
  await setHeaders(app);
  requireSignIn(app);
  await limitRequests(app);
  await describeApi(app);
  ROUTES.forEach((routes) => app.register(routes));
  return app;
}
