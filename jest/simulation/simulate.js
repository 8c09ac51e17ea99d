import './nextRelease.js';
import assert from 'node:assert/strict';
import fc from 'fast-check';
import {signInAgain} from '../syncDevice.js';
import {startTestServer} from '../testServer.js';
import {SLUG} from './acts.js';
import {readLastStamp} from './faults.js';
import {scenario} from './scenario.js';
import {createWorld} from './world.js';

const START = Date.UTC(2030, 0, 1);
const MOST_ROUNDS = 6;

// Under Jest, SQLite's rows come from another realm, whose prototypes never compare equal.
const plain = (value) => JSON.parse(JSON.stringify(value ?? null));
const assertSame = (actual, expected, message) =>
  assert.deepEqual(plain(actual), plain(expected), message);

/** Syncs every device, without faults, until a round has sent nothing. */
async function syncUntilQuiet(world) {
  const {devices, server} = world;
  let stamp;
  let quietSyncs = 0;
  for (let turn = 0; quietSyncs < devices.length; turn += 1) {
    assert(
      turn < MOST_ROUNDS * devices.length,
      'The devices never stop sending',
    );
    await world.run({kind: 'sync', device: turn});
    const before = stamp;
    stamp = await readLastStamp(server);
    quietSyncs = stamp === before ? quietSyncs + 1 : 1;
  }
}

/** Gives the one library that all devices come to hold. */
async function settleDown(world) {
  const {devices} = world;
  await syncUntilQuiet(world);
  const library = await devices[0].everything();
  for (const device of devices) {
    assert.equal(
      await device.unsentCount(),
      0,
      `${device.name} has unsent rows`,
    );
    assertSame(device.refusals, [], `${device.name} was signed out`);
    assertSame(await device.everything(), library);
  }
  return library;
}

async function checkPublicView({server, oracle}, {sermons, public_profiles}) {
  const published = sermons.filter(
    ({is_public, deleted_at}) => is_public && !deleted_at,
  );
  const enabled = public_profiles.filter((profile) => profile.enabled);
  oracle.checkNothingWithdrawnIsPublic(
    [...published, ...enabled].map(({id}) => id),
  );

  const page = await server.app.inject({
    url: `/p/${SLUG}`,
    headers: {accept: 'application/json'},
  });
  const titles = (list) => list?.map(({title}) => title).sort();
  assertSame(
    titles(page.json().sermons),
    enabled.length ? titles(published) : undefined,
  );
}

/** Whatever its clock says, a device that has seen everything can still change anything. */
async function checkLastWriteStands(world, device, before) {
  const written = await world.run({
    kind: 'act',
    name: 'write',
    device,
    target: 0,
    choice: 0,
  });
  if (written) {
    await world.run({kind: 'sync', device});
    const after = await world.deviceOf({device}).everything();
    const sermon = after.sermons.find(({id}) => id === written.id);
    assert.equal(
      sermon[written.field],
      written.text,
      'The last write was undone',
    );
    assertSame(
      after.sermon_versions,
      before.sermon_versions,
      'A lone write was taken for a conflict',
    );
  }
}

async function play(stage, plan) {
  const {server, clock} = stage;
  clock.now = START;
  const {user} = await server.signUp();
  const world = createWorld(stage, plan);
  try {
    for (let device = 0; device < plan.devices; device += 1) {
      await world.addDevice(await signInAgain(server, user), plan.ages[device]);
    }
    for (let choice = 0; choice < plan.sermons; choice += 1) {
      await world.run({kind: 'act', name: 'create', device: 0, choice});
    }
    await syncUntilQuiet(world);
    for (const step of plan.steps) {
      await world.run(step);
    }
    await world.run({kind: 'upgradeServer'});
    for (let device = 0; device < plan.devices; device += 1) {
      await world.run({kind: 'upgradeDevice', device});
    }
    // A new device joins, so that agreement includes what the server holds.
    await world.addDevice(await signInAgain(server, user));
    const library = await settleDown(world);
    world.oracle.checkNothingIsLost(library);
    world.oracle.checkRepeatsChangedNothing();
    world.fields.checkEveryEditStands(library);
    await checkPublicView(world, library);
    await checkLastWriteStands(world, plan.lastWriter, library);
  } finally {
    await server.db.deleteFrom('users').execute();
  }
}

/** Plays one scenario for each seed. Rejects with the first failure, shrunk. */
export async function simulate(seeds, {onPassed, shrinks = true} = {}) {
  const clock = {now: START};
  const server = await startTestServer({now: () => clock.now});
  const connections = [];
  const holds = fc.asyncProperty(scenario, (plan) =>
    play({server, clock, connections}, plan),
  );
  try {
    for (const seed of seeds) {
      await fc.assert(holds, {
        seed,
        numRuns: 1,
        unbiased: true,
        endOnFailure: !shrinks,
        includeErrorInReport: true,
      });
      onPassed?.(seed);
    }
  } finally {
    await Promise.all(connections.map((connection) => connection.close()));
    await server.close();
  }
}
