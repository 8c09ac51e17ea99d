import {sendJson} from '../../data/api/sendJson.js';
import {addSermons} from '../../data/database/addSermons.js';
import {addEngagement} from '../../data/database/engagements.js';
import {openDevice} from '../../jest/syncDevice.js';
import {parseReferences} from '../../logic/scripture/index.js';
import {DEMO_SERMONS} from './sermons.js';

export const DEMO_ACCOUNT = {
  email: 'demo@example.org',
  password: 'demo-password',
  display_name: 'Demo Preacher',
};

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const ENGAGEMENTS = 26;
const CHURCHES = [
  {
    church: 'Hill Chapel',
    location: 'Keswick',
    currency: 'GBP',
    honorarium_minor: 7500,
  },
  {
    church: 'First Baptist',
    location: 'Dayton',
    currency: 'USD',
    honorarium_minor: 20000,
  },
  {
    church: 'St Mark’s',
    location: 'Leeds',
    currency: 'GBP',
    honorarium_minor: 6000,
  },
  {
    church: 'Riverside Methodist',
    location: 'Salem',
    currency: 'USD',
    honorarium_minor: 15000,
  },
  {church: 'Trinity Church', location: 'Durham'},
];

/** Half past ten on the Sunday that is `weeks` from last Sunday. */
function sunday(weeks) {
  const day = new Date(Date.now() + weeks * WEEK_MS);
  day.setUTCDate(day.getUTCDate() - day.getUTCDay());
  day.setUTCHours(10, 30, 0, 0);
  return day.toISOString();
}

/** Signs the demo account up, and fills it as a device would. */
export async function fillDemoAccount(url) {
  const account = await sendJson(`${url}/auth/signup`, {
    method: 'POST',
    body: DEMO_ACCOUNT,
  });
  const device = await openDevice({server: {url, transport: fetch}, account});
  const sermons = DEMO_SERMONS.map(({passages, ...sermon}, index) => ({
    ...sermon,
    created_at: sunday(-160 + index),
    references: parseReferences(passages),
  }));
  const ids = await device.db.write((tx) => addSermons(tx, sermons));
  for (let turn = 0; turn < ENGAGEMENTS; turn += 1) {
    // The last two sermons are never preached.
    const index = (turn + 8) % (ids.length - 2);
    await addEngagement(device.db, {
      ...CHURCHES[(turn * 2 + Math.floor(turn / 10)) % CHURCHES.length],
      sermon_id: ids[index],
      occasion: turn % 4 ? 'Sunday morning' : 'Communion',
      starts_at: sunday(turn < 2 ? 4 - turn * 2 : -1 - (turn - 2) * 6),
      // Two are still to come, and the latest honoraria are owed.
      paid: turn > 4,
    });
  }
  const problem = await device.sync();
  if (problem) {
    throw new Error(problem.message);
  }
}
