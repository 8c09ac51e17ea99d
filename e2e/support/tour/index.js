import * as first from './firstUse.js';
import * as records from './records.js';
import * as sermons from './sermons.js';
import * as settings from './settings.js';
import * as tidying from './tidying.js';

/**
 * Walks that together show every screen and popup. Each takes a page at Welcome,
 * the server, and `stop(name)`, which it awaits once there is something to look at.
 */
export const TOURS = {
  ...first,
  ...sermons,
  ...records,
  ...settings,
  ...tidying,
};

/** Takes a tour, and gives what `inspect(page)` found wrong at each of its stops. */
export async function faultsOnTour(tour, {page, server, inspect}) {
  const faults = [];
  async function stop(name) {
    faults.push(...(await inspect(page)).map((fault) => `${name}: ${fault}`));
  }
  await tour({page, server, stop});
  return faults;
}
