import {ensureThemes} from '../../data/database/addSermons.js';
import {saveRows} from '../../data/database/edits.js';
import {sql} from '../../data/database/sql.js';
import {themeLinkId} from '../../logic/contract/ids.js';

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

/** What a preacher can do on a device. Each act tells the oracle once it is saved. */
export const ACTS = {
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

  changeStatus: onSermon(({device, sermon}) =>
    device.save('sermons', {
      id: sermon.id,
      status: sermon.status === 'draft' ? 'ready' : 'draft',
    }),
  ),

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
      await (isLive(sermon)
        ? device.remove('sermons', sermon.id)
        : device.save('sermons', {id: sermon.id, deleted_at: null}));
      oracle.setPublic(
        device,
        await device.connection.peek('sermons', sermon.id),
        sermon.is_public && !isLive(sermon),
      );
    }
  },

  async toggleProfile({oracle}, device) {
    const id = device.db.ownerId;
    const enabled = !(await device.row('public_profiles', id))?.enabled;
    await device.save('public_profiles', {id, slug: SLUG, enabled});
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

  book: onSermon(({device, sermon, choice}) =>
    device.save('engagements', {
      id: `engagement-${choice % 2}`,
      sermon_id: sermon.id,
      starts_at: today(device),
      church: `Church ${choice}`,
    }),
  ),
};
