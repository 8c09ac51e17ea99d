import http from 'node:http';
import https from 'node:https';
import {text} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {AwsV4Signer} from 'aws4fetch';
import {AppError} from '../../logic/contract/AppError.js';

const SILENCE_MS = 60_000;

const storeFailed = (cause) =>
  new AppError('unavailable', `The server's file store ${cause}.`, {
    status: 503,
  });

/** Gives a response that succeeded or found no object. Only a GET's body is left to read. */
async function readAnswer(response, {method, permission}) {
  const {statusCode} = response;
  if (statusCode < 300 && method === 'GET') {
    return response;
  }
  // The answer to a HEAD has no body, and so no code.
  const [, code] = (await text(response)).match(/<Code>(\w+)<\/Code>/) ?? [];
  const isMissing =
    method === 'HEAD' ? statusCode === 404 : /^NoSuch(Key|Version)$/.test(code);
  if (statusCode >= 300 && !isMissing) {
    const error = storeFailed(`answered ${code ?? statusCode}`);
    throw Object.assign(error, code === 'AccessDenied' && {permission});
  }
  return response;
}

/** `url` is the bucket's address, with or without a folder inside it. */
export function createS3Blobs({url, ...credentials}) {
  // Not fetch: it hides the error of a body that fails.
  const transport = url.startsWith('https:') ? https : http;

  async function send(method, path, {permission, chunks = [], size = 0} = {}) {
    const signed = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      method,
      url: `${url}/${path}`,
    }).sign();
    const request = transport.request(signed.url.href, {
      method,
      headers: {...Object.fromEntries(signed.headers), 'content-length': size},
      timeout: SILENCE_MS,
    });
    request.on('timeout', () => request.destroy());
    const answered = new Promise((resolve, reject) => {
      request.on('response', resolve).on('error', reject);
    }).then((response) => readAnswer(response, {method, permission}));
    let refusal;
    async function* body() {
      try {
        yield* chunks;
      } catch (error) {
        refusal = error;
        throw error;
      }
    }
    try {
      return (await Promise.all([answered, pipeline(body, request)]))[0];
    } catch (error) {
      request.destroy();
      throw (
        refusal ??
        (error instanceof AppError ? error : storeFailed('cannot be reached'))
      );
    }
  }

  // On a versioned bucket a plain DELETE only hides the object, so each version goes by
  // its id. HEAD names the newest, which needs no listing: some stores have none.
  async function remove(id, removed) {
    const {statusCode, headers} = await send('HEAD', id);
    const version = headers['x-amz-version-id'];
    if (!version) {
      return (
        statusCode === 404 ||
        send('DELETE', id, {permission: 's3:DeleteObject'})
      );
    }
    if (version === removed) {
      throw storeFailed('keeps a file that was deleted');
    }
    await send('DELETE', `${id}?versionId=${encodeURIComponent(version)}`, {
      permission: 's3:DeleteObjectVersion',
    });
    return remove(id, version);
  }

  return {
    put: (id, chunks, size) =>
      send('PUT', id, {permission: 's3:PutObject', chunks, size}),
    async get(id) {
      const response = await send('GET', id, {permission: 's3:GetObject'});
      return response.statusCode < 300 ? response : null;
    },
    remove: (id) => remove(id),
  };
}
