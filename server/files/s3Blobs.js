import {Readable} from 'node:stream';
import {AwsV4Signer} from 'aws4fetch';
import {AppError} from '../../logic/contract/AppError.js';

const storeFailed = (cause) =>
  new AppError('unavailable', `The server's file store ${cause}.`, {
    status: 503,
  });

/** `url` is the bucket's address, with or without a folder inside it. */
export function createS3Blobs({url, ...credentials}) {
  async function send(method, id, {headers, body} = {}) {
    const signed = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      method,
      url: `${url}/${id}`,
    }).sign();
    const response = await fetch(signed.url, {
      method,
      headers: {...Object.fromEntries(signed.headers), ...headers},
      body,
      duplex: 'half',
      // To follow a redirect, fetch would keep the whole body in memory.
      redirect: 'error',
    }).catch(({cause}) => {
      throw cause instanceof AppError
        ? cause
        : storeFailed('cannot be reached');
    });
    if (response.ok && method === 'GET') {
      return Readable.fromWeb(response.body);
    }
    const answer = await response.text();
    const [, code] = answer.match(/<Code>(\w+)<\/Code>/) ?? [];
    if (!response.ok && code !== 'NoSuchKey') {
      throw storeFailed(`answered ${code ?? response.status}`);
    }
    return null;
  }

  return {
    put: (id, chunks, size) =>
      send('PUT', id, {body: chunks, headers: {'content-length': `${size}`}}),
    get: (id) => send('GET', id),
    remove: (id) => send('DELETE', id),
  };
}
