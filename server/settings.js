import {isIP} from 'node:net';
import {homedir} from 'node:os';
import {join, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import {AppError} from '../logic/contract/AppError.js';

const MEGABYTE = 1024 * 1024;
const BUILT_WEB_DIR = fileURLToPath(new URL('../web/dist', import.meta.url));
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

// A kind says what it `expects`; `read` gives undefined for anything else.
const matching = (pattern, expects) => ({
  expects,
  read: (text) => (pattern.test(text) ? text : undefined),
});
const anyText = {read: (text) => text};
const folder = {read: (text) => resolve(text)};
const whole = (least, most) => ({
  expects: `a whole number from ${least} to ${most}`,
  read: (text) =>
    /^\d+$/.test(text) && text >= least && text <= most
      ? Number(text)
      : undefined,
});
const address = (...schemes) => ({
  expects: `a URL that starts with ${schemes.map((name) => `${name}://`).join(' or ')}`,
  read: (text) =>
    URL.canParse(text) && schemes.some((name) => text.startsWith(`${name}://`))
      ? text.replace(/\/+$/, '')
      : undefined,
});

function isProxyRange(text) {
  const [, ip = '', bits = 1] = text.match(/^([^/]+)(?:\/(\d+))?$/) ?? [];
  const mostBits = {4: 32, 6: 128}[isIP(ip)];
  return PROXY_RANGES.includes(text) || (bits > 0 && bits <= mostBits);
}
const proxies = {
  expects: 'the addresses of your proxies, such as 127.0.0.1 or 10.0.0.0/8',
  read(text) {
    const ranges = text.split(',').map((range) => range.trim());
    return ranges.every(isProxyRange) ? ranges : undefined;
  },
};

/** Every environment variable that the server reads. `--help` prints this. */
export const SETTINGS = {
  PORT: {
    ...whole(0, 65535),
    fallback: '3000',
    help: 'port; 0 picks a free one',
  },
  HOST: {
    ...matching(/^[\w.:%-]+$/, 'a host name or an IP address'),
    fallback: '127.0.0.1',
    help: 'address to listen on',
  },
  DATA_DIR: {
    ...folder,
    fallback: join(homedir(), '.sermon-library'),
    help: 'folder for the database and files',
  },
  PUBLIC_URL: {
    ...address('https', 'http'),
    help: 'address that users reach, for reset links',
  },
  PRIVACY_URL: {
    ...address('https', 'http'),
    help: 'your own privacy policy, in place of the built-in one',
  },
  TRUST_PROXY: {...proxies, help: 'proxies whose X-Forwarded-For is believed'},
  DATABASE_URL: {
    ...address('postgres', 'postgresql'),
    help: 'PostgreSQL in place of SQLite',
  },
  S3_URL: {
    ...address('https', 'http'),
    help: 'bucket that holds files in place of DATA_DIR',
    needs: ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  },
  S3_ACCESS_KEY_ID: {...anyText, help: 'key for S3_URL', needs: ['S3_URL']},
  S3_SECRET_ACCESS_KEY: {...anyText, help: 'its secret', needs: ['S3_URL']},
  S3_REGION: {...anyText, fallback: 'us-east-1', help: 'region of the bucket'},
  SMTP_URL: {
    ...address('smtps', 'smtp'),
    help: 'mail server; without it, reset links are printed',
  },
  MAIL_FROM: {
    ...matching(/^[^\r\n]+@[^\r\n]+$/, 'an e-mail address'),
    help: 'sender of reset mail',
  },
  SIGN_UP: {
    ...matching(/^(open|closed)$/, 'open or closed'),
    fallback: 'open',
    help: 'closed refuses new accounts',
  },
  AUTH_RATE_LIMIT: {
    ...whole(0, 1_000_000),
    fallback: '10',
    help: 'wrong passwords allowed in 15 minutes; 0 is off',
  },
  QUOTA_MB: {
    ...whole(1, 100_000_000),
    fallback: '2048',
    help: "each account's room for files, and again for text",
  },
  LOG_LEVEL: {
    ...matching(
      new RegExp(`^(${LOG_LEVELS.join('|')})$`),
      `one of ${LOG_LEVELS.join(', ')}`,
    ),
    fallback: 'info',
    help: LOG_LEVELS.join(', '),
  },
  WEB_DIR: {
    ...folder,
    help: 'browser build to serve in place of the packed one',
  },
};

// The message leaves the value out, since a URL can hold a password.
export const badSetting = (name, problem) =>
  new AppError('bad_setting', `${name} ${problem}.`);

function readSetting(env, name) {
  const {read, expects, fallback, needs = []} = SETTINGS[name];
  const text = env[name] || fallback;
  if (!text) {
    return undefined;
  }
  const value = read(text);
  if (value === undefined) {
    throw badSetting(name, `must be ${expects}`);
  }
  const missing = needs.find((other) => !env[other]);
  if (missing) {
    throw badSetting(name, `needs ${missing} to be set too`);
  }
  return value;
}

export function readSettings(env) {
  const read = (name) => readSetting(env, name);
  const s3 = {
    url: read('S3_URL'),
    accessKeyId: read('S3_ACCESS_KEY_ID'),
    secretAccessKey: read('S3_SECRET_ACCESS_KEY'),
    region: read('S3_REGION'),
  };
  return {
    port: read('PORT'),
    host: read('HOST'),
    dataDir: read('DATA_DIR'),
    publicUrl: read('PUBLIC_URL'),
    privacyUrl: read('PRIVACY_URL'),
    trustProxy: read('TRUST_PROXY') ?? false,
    databaseUrl: read('DATABASE_URL'),
    s3: s3.url && s3,
    smtpUrl: read('SMTP_URL'),
    mailFrom: read('MAIL_FROM'),
    isSignUpOpen: read('SIGN_UP') === 'open',
    authRateLimit: read('AUTH_RATE_LIMIT'),
    quotaBytes: read('QUOTA_MB') * MEGABYTE,
    logLevel: read('LOG_LEVEL'),
    webDir: read('WEB_DIR') ?? BUILT_WEB_DIR,
  };
}
