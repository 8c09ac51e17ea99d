import assert from 'node:assert/strict';
import {beginNewEpoch} from '../../server/records/epoch.js';
import {openCrashingConnection} from '../crashingConnection.js';
import {openDevice} from '../syncDevice.js';
import {ACTS} from './acts.js';
import {upgradeDevice} from './ages.js';
import {faultyNetwork, readServerRows} from './faults.js';
import {createFieldOracle} from './fieldOracle.js';
import {createOracle} from './oracle.js';

// A session that is idle for a year ends, which is not what is simulated here.
const LONGEST_RUN_MS = 280 * 24 * 60 * 60 * 1000;

async function crashDuring(device, at, work) {
  device.connection.crashAfter(at);
  await work().catch((error) => assert.equal(error.code, 'storage_failed'));
  await device.connection.recover();
  await device.launch();
}

/** Text of which the device may hold the only copy. */
async function readUnsentText({connection}) {
  const {rows} = await connection.execute(
    `SELECT title, manuscript, notes, changed FROM sermons
     JOIN outbox ON table_name = 'sermons' AND row_id = id`,
  );
  return rows.flatMap(({changed, ...texts}) =>
    Object.keys(JSON.parse(changed) ?? {}).map((name) => texts[name]),
  );
}

const STEPS = {
  async act(world, step, device) {
    const before = await device.connection.peekAll();
    try {
      return await ACTS[step.name](world, device, step);
    } finally {
      await device.connection.recover();
      world.fields.acted(device, before, await device.connection.peekAll());
    }
  },

  async sync(world, step, device) {
    if (world.syncing.has(device)) {
      return;
    }
    const inFlight = [];
    world.syncing.add(device);
    const unsent = await readUnsentText(device);
    const peek = () => unsent.length > 0 && device.connection.peekAll();
    const network = faultyNetwork({...world, inFlight}, device, step);
    // What the device would be left with if its pull failed.
    let beforePull;
    device.network = async (send, request) => {
      if (request.path.startsWith('/sync/pull')) {
        beforePull ??= await peek();
      }
      return network(send, request);
    };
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
    if (step.fault?.name === 'crash') {
      device.corrected = null;
    }
    [beforePull, await peek()]
      .filter(Boolean)
      .forEach((held) => world.oracle.checkStillHeld(device, unsent, held));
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
      const after = await readServerRows(server);
      oracle.checkPurge(before, after);
      after
        .filter(({purged}) => purged)
        .forEach(({table, row}) => world.fields.purged(table, row.id));
    }
  },

  setClock(world, {ms}, device) {
    device.skewMs = ms;
  },

  mendClocks: ({devices}) => devices.forEach((device) => (device.skewMs = 0)),

  async backUp({server, backups, restoresLeft}) {
    if (backups.length < restoresLeft) {
      backups.push(await server.backUp());
    }
  },

  restore(world, {choice}) {
    world.restoresLeft -= 1;
    world.fields.serverWasRestored();
    world.oracle.serverWasRestored();
    return world.backups.splice(choice % world.backups.length, 1)[0]?.();
  },

  async loseServer({server: {db}, fields, oracle}) {
    fields.serverWasRestored();
    oracle.serverWasRestored();
    for (const table of [
      'published_sermons',
      'profile_slugs',
      'records',
      'record_totals',
    ]) {
      await db.deleteFrom(table).execute();
    }
    await beginNewEpoch(db);
  },

  upgradeDevice: ({syncing}, step, device) =>
    device.age !== 'newest' && !syncing.has(device) && upgradeDevice(device),

  upgradeServer(world) {
    world.server.age = 'newest';
  },
};

/** A new account on `server` with no devices yet. `run(step)` plays one step of the scenario. */
export function createWorld(
  {server, clock, connections},
  {steps, msPerStep, serverAge, clocksStartFastMs},
) {
  server.age = serverAge;
  let ids = 0;
  const world = {
    server,
    clock,
    oracle: createOracle(() => clock.now),
    fields: createFieldOracle(() => clock.now),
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
    async addDevice(account, age = 'newest') {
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
      device.skewMs = clocksStartFastMs;
      world.devices.push(
        Object.assign(device, {
          connection,
          age,
          wasWholeRow: age === 'wholeRow',
        }),
      );
    },
  };
  return world;
}
