// SeaweedFS has coarser permissions than Amazon, so these run on a stand-in written
// from Amazon's description of each action.
import {once} from 'node:events';
import {createServer} from 'node:http';
import {closeAfterTest} from '../../jest/serverSuite.js';
import {openBlobs} from '../../server/files/openBlobs.js';

async function openBucket({denied, isVersioned}) {
  const objects = new Set();
  const server = createServer(async (request, response) => {
    await request.toArray();
    const {pathname, search} = new URL(request.url, 'http://bucket');
    const isRead = ['GET', 'HEAD'].includes(request.method);
    const isThere = objects.has(pathname);
    const needed = {
      PUT: ['s3:PutObject'],
      DELETE: [search ? 's3:DeleteObjectVersion' : 's3:DeleteObject'],
    }[request.method] ?? ['s3:GetObject', !isThere && 's3:ListBucket'];
    const refuse = (status, code) =>
      response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
    if (needed.includes(denied)) {
      return refuse(403, 'AccessDenied');
    }
    if (isRead && !isThere) {
      return refuse(404, 'NoSuchKey');
    }
    if (!isRead) {
      objects[request.method === 'PUT' ? 'add' : 'delete'](pathname);
    }
    response
      .writeHead(200, isVersioned ? {'x-amz-version-id': 'v1'} : {})
      .end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  closeAfterTest(() => server.close());
  const url = `http://127.0.0.1:${server.address().port}/sermons`;
  return openBlobs({
    s3: {url, accessKeyId: 'a', secretAccessKey: 'b', region: 'us-east-1'},
  });
}

test.each([
  ['s3:PutObject', false],
  ['s3:GetObject', false],
  ['s3:ListBucket', false],
  ['s3:DeleteObject', false],
  ['s3:DeleteObjectVersion', true],
])(
  'the server does not start without %s, and says so',
  async (denied, isVersioned) => {
    await expect(openBucket({denied, isVersioned})).rejects.toThrow(
      `answered AccessDenied. Allow the key ${denied}.`,
    );
  },
);

test('a bucket without versions needs no leave to delete them', async () => {
  const blobs = await openBucket({denied: 's3:DeleteObjectVersion'});
  expect(await blobs.get('missing')).toBeNull();
});
