import {traitsOf} from '../../logic/contract/tables.js';
import {noSignal} from '../syncDevice.js';
import {answerBetween, requestBetween} from './ages.js';

const SMALL_PULL = 'max_bytes=700';
const SMALL_PUSH_ROWS = 2;

const tooLarge = {
  ok: false,
  status: 413,
  text: async () => '<html>Too large',
};

export const readLastStamp = async ({db}) =>
  (await db.selectFrom('record_totals').select('last_stamp').executeTakeFirst())
    ?.last_stamp;

const NETWORK_FAULTS = {
  loseRequest: noSignal,
  loseAnswer: (deliver) => deliver().then(noSignal),
  async repeat(deliver, {server, oracle}, {body = ''}) {
    await deliver();
    const stamp = await readLastStamp(server);
    const answer = await deliver();
    // What is resent after a restore is no edit, and is weighed each time.
    if (
      !body.includes('base_epoch') &&
      stamp !== (await readLastStamp(server))
    ) {
      oracle.repeatWasApplied();
    }
    return answer;
  },
  delay(deliver, {delayed}) {
    delayed.push(deliver);
    return noSignal();
  },
  async meanwhile(deliver, world, {steps}) {
    const answer = await deliver();
    for (const step of steps) {
      await world.run(step);
    }
    return answer;
  },
};

export const readServerRows = async ({db}) =>
  (await db.selectFrom('records').select('change_json').execute()).map(
    ({change_json}) => JSON.parse(change_json),
  );

const readPublicIds = async (server) =>
  (await readServerRows(server))
    .filter(
      ({table, row}) => row[traitsOf(table).publicFlag] && !row.deleted_at,
    )
    .map(({row}) => row.id);

/** The network for one sync: it has one fault at most, and may force small pages. */
export function faultyNetwork(world, device, {fault, hasSmallPages}) {
  const {server, oracle, inFlight} = world;
  let requests = 0;

  async function carry({path, ...request}) {
    if (
      hasSmallPages &&
      JSON.parse(request.body ?? '{}').changes?.length > SMALL_PUSH_ROWS
    ) {
      return tooLarge;
    }
    const url =
      server.url +
      (hasSmallPages ? path.replace(/max_bytes=\d+/, SMALL_PULL) : path);
    const {age} = device;
    const deliver = async () => {
      const ages = [age, server.age];
      const body = requestBetween(ages, request.body);
      await oracle.serverGets(device, body ?? '', () => readPublicIds(server));
      world.fields.serverGets(device, JSON.parse(body ?? '{}').changes ?? []);
      return answerBetween(
        ages,
        await server.transport(url, {...request, body}),
      );
    };
    const strikes =
      path.startsWith('/sync') && (requests += 1) === fault?.at + 1;
    const misbehave = strikes && NETWORK_FAULTS[fault.name];
    const answer = await (misbehave
      ? misbehave(deliver, world, {...fault, body: request.body})
      : deliver());
    oracle.deviceHeard(device);
    if (answer.ok && path.startsWith('/sync')) {
      device.corrected = {at: world.clock.now, skewMs: device.skewMs};
    }
    return answer;
  }

  return (send, request) => {
    const answer = carry(request);
    inFlight.push(answer);
    return answer;
  };
}
