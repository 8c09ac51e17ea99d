import {
  at,
  DAY,
  expectAgreement,
  loseAnswer,
  meanwhile,
  onFirst,
  setUpPair,
} from '../../../jest/syncSuite.js';

const FLYER = {
  id: 'flyer',
  kind: 'flyer',
  file_name: 'Secret.png',
  mime: 'image/png',
  size_bytes: 1,
  storage_key: 'flyer.png',
  created_at: at(0),
};

/** A sermon with one of each part, which the tablet deletes while the phone sleeps. */
async function deleteWholeSermon() {
  const stage = await setUpPair({
    manuscript: 'Secret text',
    is_public: true,
    themes: ['Hope'],
    references: [{label: 'Secret label'}],
  });
  const {phone, tablet, id, syncAll} = stage;
  const part = {sermon_id: id};
  await phone.save('attachments', {...part, ...FLYER});
  await phone.save('sermon_versions', {
    ...part,
    id: 'v',
    title: 'Secret version',
    written_at: at(0),
  });
  await phone.save('engagements', {
    ...part,
    id: 'e',
    church: 'St Anne',
    starts_at: at(0),
  });
  await syncAll(phone, tablet);
  const whole = await phone.everything();
  return {
    ...stage,
    whole,
    async deleteOnTablet() {
      await tablet.remove('sermons', id);
      await syncAll(tablet);
    },
  };
}

const partsOf = ({sermons, ...parts}) => parts;
const serverText = async ({db}) =>
  JSON.stringify(await db.selectFrom('records').selectAll().execute());

test('a deleted sermon can be restored whole on its 30th day', async () => {
  const {
    phone,
    tablet,
    whole,
    deleteOnTablet,
    edit,
    waitForPurge,
    sermonOn,
    syncAll,
  } = await deleteWholeSermon();
  await deleteOnTablet();
  await waitForPurge(30 * DAY - 10_000);
  await syncAll(phone);
  await edit(phone, {deleted_at: null});
  await syncAll(phone);
  await waitForPurge();
  await syncAll(tablet);
  expect(await sermonOn(tablet)).toMatchObject({
    deleted_at: null,
    manuscript: 'Secret text',
  });
  expect(partsOf(await tablet.everything())).toEqual(partsOf(whole));
});

describe('rule 7: the purge', () => {
  test('removes a sermon and its parts everywhere, and keeps its engagements', async () => {
    const {
      server,
      phone,
      tablet,
      whole,
      deleteOnTablet,
      waitForPurge,
      syncAll,
    } = await deleteWholeSermon();
    await deleteOnTablet();
    await waitForPurge();
    await syncAll(phone, tablet);
    expect(await serverText(server)).not.toContain('Secret');
    expect(await phone.everything()).toEqual({
      ...whole,
      sermons: [],
      sermon_themes: [],
      scripture_refs: [],
      attachments: [],
      sermon_versions: [],
    });
    await expectAgreement(phone, tablet);
  });

  test('counts from when the server got the delete', async () => {
    const {phone, tablet, id, wait, waitForPurge, sermonOn, syncAll} =
      await setUpPair();
    await tablet.remove('sermons', id);
    wait(40 * DAY);
    await syncAll(tablet);
    await waitForPurge(29 * DAY);
    await syncAll(phone);
    expect((await sermonOn(phone)).manuscript).toBe('First draft');
  });

  test('is not undone by a sleeper’s earlier change that holds no new text', async () => {
    const {server, phone, deleteOnTablet, edit, waitForPurge, syncAll} =
      await deleteWholeSermon();
    await edit(phone, {status: 'ready'});
    await deleteOnTablet();
    await waitForPurge();
    await syncAll(phone);
    expect(await phone.rows('sermons')).toEqual([]);
    expect(await serverText(server)).not.toContain('Secret');
  });

  test('leaves the sermon deleted after a sleeper’s earlier text, which gets 30 days', async () => {
    const {
      phone,
      tablet,
      deleteOnTablet,
      edit,
      waitForPurge,
      sermonOn,
      syncAll,
    } = await deleteWholeSermon();
    await edit(phone, {notes: 'Nobody has seen this'});
    await deleteOnTablet();
    await waitForPurge();
    await syncAll(phone, tablet);
    expect(await sermonOn(tablet)).toMatchObject({
      notes: 'Nobody has seen this',
      deleted_at: expect.any(String),
    });
    await waitForPurge();
    await syncAll(phone);
    expect(await phone.rows('sermons')).toEqual([]);
  });

  test('waits 30 days more for text that arrives late', async () => {
    const {phone, deleteOnTablet, edit, wait, waitForPurge, syncAll} =
      await deleteWholeSermon();
    await edit(phone, {notes: 'Late'});
    await deleteOnTablet();
    wait(29 * DAY);
    await syncAll(phone);
    await waitForPurge(29 * DAY);
    await syncAll(phone);
    expect(await phone.rows('sermon_versions')).toContainEqual(
      expect.objectContaining({notes: 'Late'}),
    );
  });

  test.each(['before the sync', 'with its answer lost', 'during the pull'])(
    'gives way to a later edit %s, and the sermon comes back whole and private',
    async (when) => {
      const {
        phone,
        tablet,
        whole,
        deleteOnTablet,
        edit,
        waitForPurge,
        sermonOn,
        syncAll,
      } = await deleteWholeSermon();
      await deleteOnTablet();
      await waitForPurge();
      await syncAll(tablet, tablet);
      const revive = () => edit(phone, {notes: 'Still wanted'});
      if (when === 'during the pull') {
        await phone.api.request('/profile/slug/token');
        phone.network = onFirst('/sync/pull', meanwhile(revive));
      } else {
        await revive();
        phone.network =
          when === 'before the sync' ? null : onFirst('/sync/push', loseAnswer);
      }
      await phone.sync();
      await syncAll(phone, tablet);
      expect(await sermonOn(tablet)).toMatchObject({
        manuscript: 'Secret text',
        notes: 'Still wanted',
        deleted_at: null,
        is_public: false,
      });
      expect(partsOf(await tablet.everything())).toEqual(partsOf(whole));
      await expectAgreement(phone, tablet);
    },
  );

  test('has a device upload the files of a sermon that it brings back', async () => {
    const {id, addDevice, deleteOnTablet, waitForPurge, syncAll} =
      await deleteWholeSermon();
    const onEpochChange = jest.fn();
    const sleeper = await addDevice('Sleeper', {onEpochChange});
    await syncAll(sleeper);
    await deleteOnTablet();
    await waitForPurge();
    await sleeper.save('sermons', {id, notes: 'Still wanted'});
    await syncAll(sleeper, sleeper);
    expect(onEpochChange).toHaveBeenCalledTimes(1);
  });

  test('returns the sermon to Recently deleted for a version that it never held', async () => {
    const {phone, tablet, id, deleteOnTablet, waitForPurge, sermonOn, syncAll} =
      await deleteWholeSermon();
    await phone.save('sermon_versions', {
      id: 'late',
      sermon_id: id,
      title: 'Unseen',
      written_at: at(0),
    });
    await deleteOnTablet();
    await waitForPurge();
    await syncAll(phone, tablet);
    expect(await sermonOn(tablet)).toMatchObject({
      title: 'Unseen',
      deleted_at: expect.any(String),
    });
    await expectAgreement(phone, tablet);
  });

  test('also takes a part that arrives after it', async () => {
    const {server, phone, id, deleteOnTablet, waitForPurge, syncAll} =
      await deleteWholeSermon();
    await deleteOnTablet();
    await waitForPurge();
    await phone.save('scripture_refs', {
      id: 'late',
      sermon_id: id,
      label: 'Secret late label',
    });
    await syncAll(phone);
    await waitForPurge();
    await syncAll(phone);
    expect(await phone.rows('scripture_refs')).toEqual([]);
    expect(await serverText(server)).not.toContain('Secret');
  });
});
