import assert from 'node:assert/strict';
import {openDevice} from '../syncDevice.js';
import {ACTS} from './acts.js';
import {faultyNetwork, openCrashingConnection} from './faults.js';
import {createOracle} from './oracle.js';

// A session that is idle for a year ends, which is not what is simulated here.
const LONGEST_RUN_MS = 280 * 24 * 60 * 60 * 1000;

const readServerRows = async ({db}) =>
  (await db.selectFrom('records').select('change_json').execute()).map(
    ({change_json}) => JSON.parse(change_json),
  );

async function crashDuring(device, at, work) {
  device.connection.crashAfter(at);
  await work().catch((error) => assert.equal(error.code, 'storage_failed'));
  await device.connection.recover();
  await device.launch();
}

const STEPS = {
  act: (world, step, device) => ACTS[step.name](world, device, step),

  async sync(world, step, device) {
    if (world.syncing.has(device)) {
      return;
    }
    const inFlight = [];
    world.syncing.add(device);
    device.network = faultyNetwork({...world, inFlight}, device, step);
    if (step.fault?.name === 'crash') {
      await crashDuring(device, step.fault.at, device.sync);
    } else {
      const problem = await device.sync();
      const allowed = step.fault ? [undefined, 'unreachable'] : [undefined];
      assert(
        allowed.includes(problem?.code),
        device.errors.at(-1) ?? problem?.message,
      );
    }
    // A page that was asked for ahead can outlast a sync that failed.
    await Promise.allSettled(inFlight);
    world.syncing.delete(device);
  },

  crashWhile: (world, {step, at}) =>
    crashDuring(world.deviceOf(step), at, () => world.run(step)),

  deliverDelayed: ({delayed}) => delayed.shift()?.(),

  async wait(world, {ms}) {
    const {clock, server, oracle} = world;
    world.waitedMs += ms;
    clock.now += world.waitedMs < LONGEST_RUN_MS ? ms : 0;
    if (ms > 24 * 60 * 60 * 1000) {
      const before = await readServerRows(server);
      await server.tidyUp();
      oracle.checkPurge(before, await readServerRows(server));
    }
  },

  setClock(world, {ms}, device) {
    device.skewMs = ms;
  },

  async backUp({server, backups, restoresLeft}) {
    if (backups.length < restoresLeft) {
      backups.push(await server.backUp());
    }
  },

  restore(world, {choice}) {
    world.restoresLeft -= 1;
    return world.backups.splice(choice % world.backups.length, 1)[0]?.();
  },
};

/** A new account on `server` with no devices yet. `run(step)` plays one step of the scenario. */
export function createWorld({server, clock, connections}, {steps, msPerStep}) {
  let ids = 0;
  const world = {
    server,
    clock,
    oracle: createOracle(() => clock.now),
    devices: [],
    syncing: new Set(),
    delayed: [],
    backups: [],
    restoresLeft: steps.filter(({kind}) => kind === 'restore').length,
    waitedMs: 0,
    nextId: () => `row-${(ids += 1)}`,
    deviceOf: ({device}) => world.devices[device % world.devices.length],
    async run(step) {
      clock.now += msPerStep;
      return STEPS[step.kind](world, step, world.deviceOf(step));
    },
    async addDevice(account) {
      const connection = (connections[world.devices.length] ??=
        openCrashingConnection());
      await connection.recover();
      await connection.wipe();
      const name = `Device ${world.devices.length}`;
      const device = await openDevice({
        server,
        account,
        name,
        connection,
        now: () => clock.now,
      });
      world.devices.push(Object.assign(device, {connection}));
    },
  };
  return world;
}
