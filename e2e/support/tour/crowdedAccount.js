import {sendJson} from '../../../data/api/sendJson.js';
import {addEngagement} from '../../../data/database/engagements.js';
import {newAccount} from '../../../jest/server.js';
import {openDevice} from '../../../jest/syncDevice.js';
import {parseReferences} from '../../../logic/scripture/index.js';

export const LONG_TITLE =
  'Mahershalalhashbaz and the Incomprehensibility of Providence, Considered for the Comfort of a Weary Congregation';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const yearsAgo = (years) =>
  new Date(Date.now() - years * YEAR_MS).toISOString();

const LONG_SERMON = {
  title: LONG_TITLE,
  summary: 'A child with a long name is a sign that God keeps short accounts.',
  series: 'Signs and Wonders in the Days of the Kings of Judah',
  occasion: 'Bicentenary thanksgiving and rededication',
  default_location: 'Llanfairpwllgwyngyllgogerychwyrndrobwll',
  outline: '1. The name\n2. The sign\n3. The promise',
  notes: 'Ask about the roof appeal.',
  manuscript: `# The name\n\n${'The prophet wrote it on a large scroll (Romans 8:28). '.repeat(12)}\n\n> God is with us.\n\n## The sign\n\n- It was **public**\n- It was *early*`,
  themes: ['Providence', 'Perseverance through discouragement', 'Hope'],
  references: parseReferences(
    '1 Thess 4:13-5:11; Isaiah 8:1-4; Song 2:1; Hezekiah 3:1',
  ),
  is_public: true,
};
const SHORT_SERMON = {
  title: 'Grace Enough',
  series: LONG_SERMON.series,
  themes: ['Hope', 'Providences'],
  references: parseReferences('2 Cor 12:9; Isaiah 8:3'),
};
const CHURCHES = [
  {
    church: 'St Bartholomew the Great with All Hallows, Northamptonshire',
    location: LONG_SERMON.default_location,
    currency: 'USD',
    honorarium_minor: 123456789,
  },
  {
    church: 'Hill Chapel',
    location: 'Keswick',
    currency: 'GBP',
    honorarium_minor: 7500,
    paid: true,
  },
];

async function syncAll(...devices) {
  for (const device of devices) {
    const problem = await device.sync();
    if (problem) {
      throw new Error(problem.message);
    }
  }
}

/** A new account with long names, and something to show on every screen. */
export async function crowdedAccount(url) {
  const details = {
    ...newAccount(),
    display_name: 'The Very Reverend Bartholomew Featherstonehaugh',
  };
  const account = await sendJson(`${url}/auth/signup`, {
    method: 'POST',
    body: details,
  });
  const server = {url};
  const phone = await openDevice({server, account});
  const tablet = await openDevice({server, account, name: 'Study tablet'});

  const id = await phone.addSermon(LONG_SERMON);
  await phone.addSermon(SHORT_SERMON);
  await phone.remove('sermons', await phone.addSermon({title: LONG_TITLE}));
  for (const [turn, years] of [-0.1, 0.01, 1, 2].entries()) {
    await addEngagement(phone.db, {
      ...CHURCHES[turn % CHURCHES.length],
      sermon_id: id,
      occasion: LONG_SERMON.occasion,
      starts_at: yearsAgo(years),
    });
  }
  await syncAll(phone, tablet);

  // Two edits that do not see each other leave an earlier version.
  const sermon = await phone.row('sermons', id);
  await tablet.save('sermons', {...sermon, summary: 'A sign.', notes: 'None.'});
  phone.skewMs = 1000;
  await phone.save('sermons', {...sermon, notes: 'Ask about the organ.'});
  await syncAll(tablet, phone);
  await Promise.all([phone.close(), tablet.close()]);
  return details;
}
