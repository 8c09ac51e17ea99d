import {change, httpClient, pngBytes} from '../../jest/httpClient.js';
import {closeAfterTest} from '../../jest/serverSuite.js';
import {
  STAND_IN_TOKEN,
  STAND_IN_USER,
  startStandIn,
} from '../../jest/standIn.js';

async function start() {
  const standIn = await startStandIn({listen: true});
  closeAfterTest(standIn.close);
  return {standIn, client: httpClient(standIn.url, STAND_IN_TOKEN)};
}

test('it has a fixed user, and fails on request', async () => {
  const {standIn, client} = await start();
  const failure = {status: 503, code: 'unavailable', message: 'Down.'};
  standIn.failWith({...failure, path: '/auth'});

  await expect(client.signIn(STAND_IN_USER.email)).rejects.toMatchObject(
    failure,
  );
  expect((await client.pull()).rows).toEqual([]);
  standIn.failWith(null);
  expect((await client.signIn(STAND_IN_USER.email)).user).toMatchObject(
    STAND_IN_USER,
  );
});

test('its rows honour `since`, and its bytes are in a map', async () => {
  const {standIn, client} = await start();
  await client.push([change('sermons', {title: 'First'})]);
  const {since} = await client.pull();
  await client.push([change('sermons', {title: 'Second'})]);
  await client.upload('a.png', pngBytes());

  expect((await client.pull(since)).rows).toMatchObject([{title: 'Second'}]);
  expect([...standIn.blobs.map.values()]).toEqual([pngBytes()]);
});
