import {ensureThemes} from '../../data/database/addSermons.js';
import {saveRows, setFields} from '../../data/database/edits.js';
import {sql} from '../../data/database/sql.js';
import {saveProfile} from '../../data/database/profile.js';
import {themeLinkId} from '../../logic/contract/ids.js';
import {TABLES, traitsOf, versionsFor} from '../../logic/contract/tables.js';
import {FIELDS_AT} from './ages.js';
import {DRAFT_ACTS} from './draftActs.js';

export const SLUG = 'simulated';
const WRITTEN_FIELDS = ['title', 'manuscript', 'notes'];
const THEME_NAMES = ['Grace', 'grace ', 'Hope'];

const isLive = (row) => !row.deleted_at;
const choose = (list, number) => list[number % list.length];
const today = (device) => new Date(device.db.now()).toISOString();

/** An act on one of the device's live sermons, if it has any. */
const onSermon = (act) => async (world, device, step) => {
  const sermon = choose(
    (await device.rows('sermons')).filter(isLive),
    step.target,
  );
  return sermon && act({...world, device, sermon, choice: step.choice});
};

const ID_FIELD = TABLES.sermons.id.pattern;

/** A value that fits a field's schema, and differs for each `number` where the field allows. */
function valueFor({type, pattern, minimum, maximum, enum: choices}, number) {
  const kind = [type].flat()[0];
  if (choices || kind === 'boolean') {
    // Archiving would change a second field.
    const values = choices?.filter((one) => one !== 'archived');
    return choose(values ?? [true, false], number);
  }
  if (kind === 'integer') {
    return Math.min(maximum, minimum + (number % 150));
  }
  const letters = [number % 26, Math.floor(number / 26) % 26, 0].map(
    (place) => 65 + place,
  );
  return [
    `v${number}`,
    String.fromCharCode(...letters),
    new Date(number).toISOString(),
  ].find((value) => new RegExp(pattern ?? '').test(value));
}

/** The fields that no other act is in charge of. */
const plainFields = (device, table) =>
  FIELDS_AT[device.age][table].filter(
    (name) =>
      TABLES[table][name].pattern !== ID_FIELD &&
      !['deleted_at', 'slug', traitsOf(table).publicFlag].includes(name),
  );

// The server writes versions, and may write one again. Drafts have acts of their own.
const tablesOn = (device) =>
  Object.keys(FIELDS_AT[device.age]).filter(
    (table) => !traitsOf(table).keeps && table !== 'sermon_drafts',
  );

function noteIfUnkept(oracle, device, table, text) {
  if (!FIELDS_AT[device.age][versionsFor(table).table]) {
    oracle.savedWithoutVersions(text);
  }
}

async function editField({oracle}, device, table, row, name) {
  const isKept = versionsFor(table)?.texts.includes(name);
  const value = isKept
    ? oracle.newText()
    : valueFor(TABLES[table][name], oracle.newNumber());
  if (value !== row[name]) {
    await device.save(table, {id: row.id, [name]: value});
  }
  if (isKept) {
    oracle.saved(value, row[name]);
    noteIfUnkept(oracle, device, table, value);
  }
}

/** An act on any live row of the tables that `tablesFor(device)` gives. */
const onRow = (tablesFor, act) => async (world, device, step) => {
  const held = await device.connection.peekAll();
  const tables = tablesFor(device).filter((table) => held[table].some(isLive));
  const table = choose(tables, step.target);
  const row = table && choose(held[table].filter(isLive), step.choice);
  return row && act(world, device, table, row, step);
};

function editSomeField(world, device, table, row, {choice, target}) {
  const name = choose(plainFields(device, table), choice + 12 * target);
  return name && editField(world, device, table, row, name);
}

/** What a preacher can do on a device. Each act tells the oracle once it is saved. */
export const ACTS = {
  ...DRAFT_ACTS,

  async create({oracle, nextId}, device, {choice}) {
    const text = {title: oracle.newText(), manuscript: oracle.newText()};
    await device.addSermon({
      id: nextId(),
      ...text,
      is_public: choice % 2 === 0,
      themes: [choose(THEME_NAMES, choice)],
    });
    Object.values(text).forEach((saved) => oracle.saved(saved));
  },

  write: onSermon(async ({oracle, device, sermon, choice}) => {
    const field = choose(WRITTEN_FIELDS, choice);
    const text = oracle.newText();
    await device.save('sermons', {id: sermon.id, [field]: text});
    oracle.saved(text, sermon[field]);
    return {id: sermon.id, field, text};
  }),

  editAnyField: onRow(tablesOn, editSomeField),

  // These few are edited often enough to meet, and the last is the newest field.
  editSermonField: onSermon(({device, sermon, choice, ...world}) => {
    const names = [
      'status',
      'created_at',
      FIELDS_AT[device.age].sermons.at(-1),
    ];
    return editField(world, device, 'sermons', sermon, choose(names, choice));
  }),

  writeNotes: onRow(
    () => ['engagements'],
    (world, device, table, row) =>
      editField(world, device, table, row, 'notes'),
  ),

  async writeBio({oracle}, device) {
    const before = await device.row('public_profiles', device.db.ownerId);
    const bio = oracle.newText();
    await saveProfile(device.db, {bio}, {...before, slug: SLUG});
    oracle.saved(bio, before?.bio);
    noteIfUnkept(oracle, device, 'public_profiles', bio);
  },

  addAnyRow: onSermon(({oracle, device, sermon, choice, nextId}) => {
    const tables = tablesOn(device).filter((table) => TABLES[table].sermon_id);
    const table = choose(tables.reverse(), choice % 3 ? 0 : choice / 3);
    const required = Object.entries(TABLES[table])
      .filter(([, field]) => !('default' in field))
      .map(([name, field]) => [name, valueFor(field, oracle.newNumber())]);
    return device.save(table, {
      ...Object.fromEntries(required),
      id: nextId(),
      sermon_id: sermon.id,
    });
  }),

  deleteAnyRow: onRow(
    (device) => tablesOn(device).filter((table) => !traitsOf(table).publicFlag),
    (world, device, table, row) => device.remove(table, row.id),
  ),

  changeStatus: onSermon(({device, sermon: {id, status}, choice}) => {
    const fields = {status: status === 'draft' ? 'ready' : 'draft'};
    return choice % 2
      ? device.db.write((tx) => setFields(tx, 'sermons', [id], fields))
      : device.save('sermons', {id, ...fields});
  }),

  togglePublic: onSermon(async ({oracle, device, sermon: {id, is_public}}) => {
    await device.save('sermons', {id, is_public: !is_public});
    oracle.setPublic(
      device,
      await device.connection.peek('sermons', id),
      !is_public,
    );
  }),

  async toggleDeleted({oracle}, device, {target}) {
    const sermon = choose(await device.rows('sermons'), target);
    if (sermon) {
      const {id, is_public} = sermon;
      await (isLive(sermon)
        ? device.remove('sermons', id)
        : device.save('sermons', {id, deleted_at: null}));
      if (isLive(sermon) || is_public) {
        const row = await device.connection.peek('sermons', id);
        oracle.setPublic(device, row, !isLive(sermon));
      } else {
        oracle.restoredInPrivate(device, id);
      }
    }
  },

  async toggleProfile({oracle}, device) {
    const id = device.db.ownerId;
    const enabled = !(await device.row('public_profiles', id))?.enabled;
    await saveProfile(device.db, {enabled}, {slug: SLUG});
    oracle.setPublic(
      device,
      await device.connection.peek('public_profiles', id),
      enabled,
    );
  },

  async reviewVersion(world, device, {target}) {
    const version = choose(await device.rows('sermon_versions'), target);
    return (
      version &&
      device.save('sermon_versions', {id: version.id, is_reviewed: true})
    );
  },

  toggleTheme: onSermon(({device, sermon, choice}) =>
    device.db.write(async (tx) => {
      const [theme_id] = (
        await ensureThemes(tx, [choose(THEME_NAMES, choice)])
      ).values();
      const id = themeLinkId(sermon.id, theme_id);
      const linked = await tx.get(
        sql`SELECT 1 FROM sermon_themes WHERE id = ${id} AND deleted_at IS NULL`,
      );
      await saveRows(tx, 'sermon_themes', [
        {
          id,
          sermon_id: sermon.id,
          theme_id,
          deleted_at: linked ? today(device) : null,
        },
      ]);
    }),
  ),

  toggleReference: onSermon(async ({device, sermon, choice, nextId}) => {
    const reference = (await device.rows('scripture_refs')).filter(isLive)[
      choice % 3
    ];
    return reference
      ? device.remove('scripture_refs', reference.id)
      : device.save('scripture_refs', {
          id: nextId(),
          sermon_id: sermon.id,
          label: 'Psalm 23',
          is_primary: true,
        });
  }),

  attach: onSermon(({device, sermon, nextId}) =>
    device.save('attachments', {
      id: nextId(),
      sermon_id: sermon.id,
      kind: 'flyer',
      file_name: 'Flyer.png',
      mime: 'image/png',
      size_bytes: 1,
      storage_key: nextId(),
      created_at: today(device),
    }),
  ),

  // Devices that book at once make the same row.
  book: onSermon(async ({device, sermon, choice}) => {
    const id = `engagement-${choice % 2}`;
    return (
      !(await device.row('engagements', id)) &&
      device.save('engagements', {
        id,
        sermon_id: sermon.id,
        starts_at: today(device),
        church: `Church ${choice}`,
      })
    );
  }),
};
