// Set-up shared by the tests of sync: one account on the real server, on a clock that tests move.
import {noSignal, openDevice, signInAgain} from './syncDevice.js';
import {startTestServer} from './testServer.js';

export const [SECOND, HOUR, DAY] = [1, 3600, 86_400].map(
  (count) => count * 1000,
);
export const START = Date.UTC(2030, 0, 7, 9);
export const at = (ms) => new Date(START + ms).toISOString();

const opened = [];
afterEach(async () => {
  for (const part of opened.splice(0)) {
    await part.close();
  }
});

/** A client that writes the wire format by hand. */
function wireClient({app}, account) {
  const call = async (request) => {
    const answer = await app.inject({...request, headers: account.headers});
    return {status: answer.statusCode, ...answer.json()};
  };
  const push = (changes, device_id = 'outsider') =>
    call({
      method: 'POST',
      url: '/sync/push',
      body: {device_id, device_name: device_id, changes},
    });
  const pull = (query) => call({url: '/sync/pull', query});
  return {
    id: account.user.id,
    call,
    push,
    pull,
    /** Pushes one row, and gives its result. */
    send: async (table, row, {base = null, device} = {}) =>
      (await push([{table, base_updated_at: base, row}], device)).results[0],
    rows: async (table) =>
      (await pull()).changes
        .filter((change) => change.table === table)
        .map(({row}) => row),
  };
}

export async function setUpSync(options) {
  let waited = 0;
  const now = () => START + waited;
  const server = await startTestServer({now, ...options});
  opened.push(server);
  const account = await server.signUp();
  const stage = {
    server,
    account,
    wire: wireClient(server, account),
    stranger: async () => wireClient(server, await server.signUp()),
    wait: (ms = SECOND) => (waited += ms),
    async waitForPurge(ms = 30 * DAY) {
      waited += ms;
      await server.tidyUp();
    },
    async addDevice(name, more) {
      const device = await openDevice({
        server,
        account: await signInAgain(server, account.user),
        name,
        now,
        ...more,
      });
      opened.push(device);
      return device;
    },
    /** Syncs each device in turn, a second apart, expecting no problem. */
    async syncAll(...devices) {
      for (const device of devices) {
        expect(await device.sync()).toBeNull();
        stage.wait();
      }
    },
    async visit(slug) {
      const page = await server.app.inject({
        url: `/p/${slug}`,
        headers: {accept: 'application/json'},
      });
      return page.statusCode === 200 ? page.json() : null;
    },
  };
  return stage;
}

/** The same with a phone and a tablet that both hold one sermon, `id`. */
export async function setUpPair(sermon, options) {
  const stage = await setUpSync(options);
  const phone = await stage.addDevice('Phone');
  const tablet = await stage.addDevice('Tablet');
  const id = await phone.addSermon({
    title: 'Grace',
    manuscript: 'First draft',
    ...sermon,
  });
  await stage.syncAll(phone, tablet);
  return {
    ...stage,
    phone,
    tablet,
    id,
    async edit(device, fields) {
      await device.save('sermons', {id, ...fields});
      stage.wait();
    },
    sermonOn: (device) => device.row('sermons', id),
  };
}

/** A device's `network` that lets `meddle(send, request)` handle the first request to `path`. */
export function onFirst(path, meddle) {
  let isDone = false;
  return (send, request) => {
    if (isDone || !request.path.startsWith(path)) {
      return send();
    }
    isDone = true;
    return meddle(send, request);
  };
}

export {noSignal};
export const loseAnswer = (send) => send().then(noSignal);

/** Runs `work` while the answer is on its way back. */
export const meanwhile = (work) => async (send) => {
  const answer = await send();
  await work();
  return answer;
};

export async function expectAgreement(first, ...others) {
  for (const device of others) {
    expect(await device.everything()).toEqual(await first.everything());
  }
  for (const device of [first, ...others]) {
    expect(await device.unsentCount()).toBe(0);
  }
}
