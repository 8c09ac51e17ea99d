import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {createResetSender} from '../accounts/resetMail.js';
import {buildApp} from '../app.js';
import {checkpointInBackground} from '../database/checkpointInBackground.js';
import {sqliteFile} from '../database/openDatabase.js';
import {keepTidy} from '../housekeeping.js';
import {takeTurns} from '../http/takeTurns.js';
import {badSetting} from '../settings.js';
import {withStorage} from './withStorage.js';

const PORT_ERRORS = {EADDRINUSE: 'is in use', EACCES: 'needs more privileges'};

async function listen(app, {host, port}) {
  await app.ready();
  try {
    return await app.listen({host, port});
  } catch ({code}) {
    throw PORT_ERRORS[code]
      ? badSetting('PORT', `${port} ${PORT_ERRORS[code]}`)
      : badSetting('HOST', `${host} cannot be listened on (${code})`);
  }
}

// A second signal finds no listener, and ends the process at once.
const untilStopped = () =>
  new Promise((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });

export const serve = (settings) =>
  withStorage(settings, async (storage) => {
    const sendResetLink = await createResetSender(settings, console.log);
    const app = await buildApp({settings, ...storage, sendResetLink});
    keepTidy(app);
    takeTurns(app);
    if (!settings.databaseUrl) {
      checkpointInBackground(app, sqliteFile(settings.dataDir));
    }
    if (!existsSync(join(settings.webDir, 'index.html'))) {
      app.log.warn('WEB_DIR has no browser build, so only the API is served');
    }
    if (settings.smtpUrl && !settings.publicUrl) {
      app.log.warn(
        'PUBLIC_URL is not set, so mailed links name the listening address',
      );
    }
    const stopped = untilStopped();
    console.log(`Sermon Library is running at ${await listen(app, settings)}`);
    await stopped;
    await app.close();
  });
