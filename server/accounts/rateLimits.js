import rateLimit from '@fastify/rate-limit';
import {AppError} from '../../logic/contract/AppError.js';
import {addTry, readTries, WINDOW_MS} from './tries.js';

// Multiples of AUTH_RATE_LIMIT. A whole church can share one address, so only
// wrong passwords are held to a low count.
const WRONG_IN_ALL = 10;
const REQUESTS_FROM_ADDRESS = 100;
// By default 40 a day: a class of 30, its teachers and a few second tries.
const ACCOUNTS_FROM_ADDRESS = 4;
const HOUR_MS = 60 * 60 * 1000;

function tooManyTries(waitMs) {
  const minutes = Math.ceil(waitMs / 60_000);
  return new AppError(
    'rate_limited',
    `Too many tries. Try again in ${minutes} minute${minutes === 1 ? '' : 's'}.`,
    {status: 429, retryAfterSeconds: Math.ceil(waitMs / 1000)},
  );
}

/** Caps the requests from one address to each route that has `config.rateLimit`. */
export async function limitRequests(app) {
  const {db, now, settings} = app;
  if (!settings.authRateLimit) {
    return;
  }
  class SharedStore {
    child({routeInfo}) {
      return Object.assign(new SharedStore(), {route: routeInfo.url});
    }
    incr(address, done) {
      const time = now();
      addTry(db, [this.route, address], time).then(
        ({count, expires_at}) =>
          done(null, {current: count, ttl: expires_at - time}),
        done,
      );
    }
  }
  await app.register(rateLimit, {
    global: false,
    store: SharedStore,
    max: settings.authRateLimit * REQUESTS_FROM_ADDRESS,
    timeWindow: WINDOW_MS,
    errorResponseBuilder: (request, {ttl}) => tooManyTries(ttl),
  });
}

/** Gives the result of `isRight()`, unless too many guesses have been wrong. */
export async function limitGuesses({db, now, settings}, {target, ip}, isRight) {
  const most = settings.authRateLimit;
  const address = rateLimit.normalizeIP(ip);
  const limits = [
    [{target, address}, most],
    [{target}, most * WRONG_IN_ALL],
    [{address}, most * WRONG_IN_ALL],
  ].filter(([, limit]) => limit > 0);

  async function refuseIfOver(tally, pending) {
    const tallies = await Promise.all(
      limits.map(([subject]) => tally(db, subject, now())),
    );
    const over = tallies.find(
      (tries, index) => tries?.count + pending > limits[index][1],
    );
    if (over) {
      throw tooManyTries(over.expires_at - now());
    }
  }

  await refuseIfOver(readTries, 1);
  const wasRight = await isRight();
  // Guesses sent all at once pass the first check together.
  await (wasRight ? refuseIfOver(readTries, 1) : refuseIfOver(addTry, 0));
  return wasRight;
}

/** Gives the result of `create(trx)`, unless sign-up is closed or `ip` has made its share of accounts. */
export async function limitSignUps({db, now, settings}, ip, create) {
  if (!settings.isSignUpOpen) {
    throw new AppError(
      'sign_up_closed',
      'This server is not taking new accounts. Ask whoever runs it.',
      {status: 403},
    );
  }
  const most = settings.authRateLimit * ACCOUNTS_FROM_ADDRESS;
  if (!most) {
    return create(db);
  }
  // A sign-up that fails takes its count back with it.
  return db.transaction().execute(async (trx) => {
    const subject = {signUp: rateLimit.normalizeIP(ip)};
    const {count, expires_at} = await addTry(trx, subject, now(), 24 * HOUR_MS);
    if (count > most) {
      const waitMs = expires_at - now();
      const hours = Math.ceil(waitMs / HOUR_MS);
      throw new AppError(
        'rate_limited',
        `Too many accounts were made from this network today. Use another, or try again in ${hours} hour${hours === 1 ? '' : 's'}.`,
        {status: 429, retryAfterSeconds: Math.ceil(waitMs / 1000)},
      );
    }
    return create(trx);
  });
}

/** Counts a reset request for an e-mail address, whether it has an account or not. */
export async function limitResets({db, now, settings}, email) {
  if (settings.authRateLimit) {
    const tries = await addTry(db, {reset: email}, now());
    if (tries.count > settings.authRateLimit) {
      throw tooManyTries(tries.expires_at - now());
    }
  }
}
