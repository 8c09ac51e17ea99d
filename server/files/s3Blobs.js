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

/** The stream of an object that was asked for, or else null. */
async function readAnswer(response, method) {
  const isSuccess = response.statusCode < 300;
  if (isSuccess && method === 'GET') {
    return response;
  }
  const [, code] = (await text(response)).match(/<Code>(\w+)<\/Code>/) ?? [];
  if (!isSuccess && code !== 'NoSuchKey') {
    throw storeFailed(`answered ${code ?? response.statusCode}`);
  }
  return null;
}

/** `url` is the bucket's address, with or without a folder inside it. */
export function createS3Blobs({url, ...credentials}) {
  // Not fetch: it hides the error of a body that fails.
  const transport = url.startsWith('https:') ? https : http;

  async function send(method, id, {chunks = [], size = 0} = {}) {
    const signed = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      method,
      url: `${url}/${id}`,
    }).sign();
    const request = transport.request(signed.url.href, {
      method,
      headers: {...Object.fromEntries(signed.headers), 'content-length': size},
      timeout: SILENCE_MS,
    });
    request.on('timeout', () => request.destroy());
    const answered = new Promise((resolve, reject) => {
      request.on('response', resolve).on('error', reject);
    }).then((response) => readAnswer(response, method));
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

  return {
    put: (id, chunks, size) => send('PUT', id, {chunks, size}),
    get: (id) => send('GET', id),
    remove: (id) => send('DELETE', id),
  };
}
