import {createHash, randomBytes} from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** Secrets are random and long, so a fast hash is enough to store them. */
export const digest = (text) => createHash('sha256').update(text).digest('hex');
