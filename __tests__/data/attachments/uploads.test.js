import {readdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import RNFS from 'react-native-fs';
import {attachFiles} from '../../../data/attachments/attachFiles.js';
import {createUploader} from '../../../data/attachments/createUploader.js';
import {removeAllKept} from '../../../data/device/keptFiles.js';
import {keepNewFile} from '../../../data/attachments/localCopies.js';
import {ensureCopy} from '../../../data/attachments/transfers.js';
import {
  countWaitingUploads,
  listAttachments,
} from '../../../data/database/attachments.js';
import {discardDraft} from '../../../data/database/drafts.js';
import {setUploadState} from '../../../data/database/localFiles.js';
import {pickDocuments} from '../../../data/device/documentPicker.js';
import {createPhone, discardPhones, switchPhone} from '../../../jest/phone.js';
import {jpegBytes, pdfBytes} from '../../../jest/sampleFiles.js';
import {startStandIn} from '../../../jest/standIn.js';
import {openDevice} from '../../../jest/syncDevice.js';

const DAY = 24 * 3_600_000;
const OUTAGE = {
  status: 503,
  code: 'unavailable',
  message: 'Try later.',
  path: '/files',
};
const pdf = (name = 'Advent.pdf') => ({name, content: pdfBytes()});

let server;
let account;
let daysLater;
let devices;
const now = () => Date.now() + daysLater * DAY;

/** A phone with the app's data layer running. It becomes the current phone. */
async function startPhone(name) {
  const phone = createPhone();
  const device = await openDevice({
    server,
    account,
    name,
    now,
    onEpochChange: () => device.uploader.requeueAll(),
  });
  const pick = (...files) => {
    phone.willPickDocuments(...files);
    return pickDocuments({purpose: 'attachment'});
  };
  devices.push(device);
  Object.assign(device, {
    phone,
    pick,
    tries: 0,
    network(send, {path}) {
      device.tries += Number(path === '/files');
      return send();
    },
    async startUploader() {
      device.uploader?.stop();
      device.uploader = createUploader({
        ...device,
        onError: (error) => device.errors.push(error),
      });
      await device.uploader.start();
    },
    async attach(sermonId, ...files) {
      const refusals = await attachFiles(device.db, {
        sermonId,
        kind: 'manuscript',
        files: await pick(...files),
      });
      await device.uploader.idle();
      return refusals.map(({message}) => message);
    },
    async settle() {
      switchPhone(phone);
      expect(await device.sync()).toBeNull();
      await device.uploader.idle();
    },
    list: (sermonId) => listAttachments(device.db, sermonId),
    states: async (sermonId) =>
      (await device.list(sermonId)).map((row) => row.upload_state),
    filesOnDisk: () =>
      readdirSync(phone.folder, {recursive: true, withFileTypes: true})
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name)),
  });
  await device.startUploader();
  return device;
}

beforeEach(async () => {
  daysLater = 0;
  devices = [];
  server = await startStandIn({listen: true, now});
  account = await server.signUp();
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  devices.forEach((device) => device.uploader.stop());
  expect(devices.flatMap((device) => device.errors)).toEqual([]);
  await server.close();
  discardPhones();
});

const holdTimers = () =>
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
    ],
  });

test('an upload is retried after 1, 4 and 16 s, then fails until the next launch', async () => {
  const phone = await startPhone();
  holdTimers();
  server.failWith(OUTAGE);
  await phone.attach('s', pdf());
  const triesAfter = async (ms) => {
    jest.advanceTimersByTime(ms);
    await phone.uploader.idle();
    return phone.tries;
  };
  const tries = [];
  for (const ms of [999, 1, 3999, 1, 15_999, 1, DAY]) {
    tries.push(await triesAfter(ms));
  }
  expect(tries).toEqual([1, 2, 2, 3, 3, 4, 4]);
  expect(await phone.list('s')).toMatchObject([
    {upload_state: 'failed', problem: 'Try later.'},
  ]);
  expect(await countWaitingUploads(phone.db)).toBe(1);

  server.failWith(null);
  await phone.startUploader();
  expect(await phone.list('s')).toMatchObject([
    {upload_state: 'uploaded', problem: null},
  ]);
  expect(await countWaitingUploads(phone.db)).toBe(0);
});

test('losing the signal uses up no retry', async () => {
  const phone = await startPhone();
  holdTimers();
  await phone.uploader.setOnline(false);
  await phone.attach('s', pdf());
  expect(phone.tries).toBe(0);

  const {network} = phone;
  phone.network = async () => {
    phone.uploader.setOnline(false);
    throw new TypeError('Network request failed');
  };
  for (let drop = 0; drop < 6; drop += 1) {
    await phone.uploader.setOnline(true);
  }
  expect(await phone.states('s')).toEqual(['pending']);

  phone.network = network;
  await phone.uploader.setOnline(true);
  expect(await phone.states('s')).toEqual(['uploaded']);
});

test('a file that waits for a retry holds up no other, and a 413 is not retried', async () => {
  const phone = await startPhone();
  holdTimers();
  server.failWith(OUTAGE);
  await phone.attach('s', pdf('waits.pdf'));
  server.failWith({...OUTAGE, status: 413, message: 'No room.'});
  await phone.attach('s', pdf('refused.pdf'));
  server.failWith(null);
  await phone.attach('s', pdf('sent.pdf'));
  expect(await phone.states('s')).toEqual(['pending', 'failed', 'uploaded']);
  expect(phone.tries).toBe(3);
});

test('an upload cut short by the end of the process is finished at launch', async () => {
  const phone = await startPhone();
  phone.uploader.stop();
  await phone.attach('s', pdf(), pdf('lost.pdf'));
  const [cutShort, lost] = await phone.list('s');
  await setUploadState(phone.db, cutShort.storage_key, 'uploading');
  rmSync(phone.filesOnDisk().find((path) => path.endsWith(lost.storage_key)));
  await phone.startUploader();
  expect(await phone.list('s')).toMatchObject([
    {upload_state: 'uploaded'},
    {
      upload_state: 'failed',
      problem: expect.stringContaining('no longer on this device'),
    },
  ]);
});

test('another device fetches a file once and keeps it, and no device state syncs', async () => {
  const phone = await startPhone();
  await phone.uploader.setOnline(false);
  await phone.attach('s', pdf());
  await phone.settle();
  const tablet = await startPhone('Tablet');
  await tablet.settle();
  const [row] = await tablet.list('s');
  expect(row.upload_state).toBe('elsewhere');
  expect(await countWaitingUploads(tablet.db)).toBe(0);
  expect(JSON.stringify(await tablet.rows('attachments'))).not.toMatch(
    /pending|file:|documents/,
  );
  await expect(ensureCopy(tablet, row)).rejects.toThrow(
    'has not reached the server yet',
  );

  switchPhone(phone.phone);
  await phone.uploader.setOnline(true);
  switchPhone(tablet.phone);
  daysLater = 1;
  const uri = await ensureCopy(tablet, row);
  expect(readFileSync(fileURLToPath(uri))).toEqual(pdfBytes());
  tablet.phone.setOnline(false);
  expect(await ensureCopy(tablet, row)).toBe(uri);
  expect(tablet.filesOnDisk()).toEqual([fileURLToPath(uri)]);
});

test('a download that is cut off, or is not the file, is not kept', async () => {
  const phone = await startPhone();
  await phone.attach('s', pdf());
  const [row] = await phone.list('s');
  await removeAllKept(account.user.id);

  await expect(ensureCopy(phone, {...row, size_bytes: 2001})).rejects.toThrow(
    'was not the file',
  );
  await expect(ensureCopy(phone, {...row, mime: 'image/png'})).rejects.toThrow(
    'was not the file',
  );
  jest.spyOn(RNFS, 'downloadFile').mockImplementation(({resumable}) => {
    resumable();
    return {jobId: 1, promise: new Promise(() => {})};
  });
  await expect(ensureCopy(phone, row)).rejects.toThrow(
    '“Advent.pdf” is not on this device yet. The server cannot be reached.',
  );
  expect(phone.filesOnDisk()).toEqual([]);
});

test('a download that ends after a sign-out leaves nothing behind', async () => {
  const phone = await startPhone();
  await phone.attach('s', pdf());
  const [row] = await phone.list('s');
  await removeAllKept(account.user.id);
  const {downloadFile} = RNFS;
  jest.spyOn(RNFS, 'downloadFile').mockImplementation((options) => {
    phone.api.close();
    return downloadFile(options);
  });
  await expect(ensureCopy(phone, row)).rejects.toMatchObject({
    code: 'signed_out',
  });
  expect(phone.filesOnDisk()).toEqual([]);
});

test('the limit of 20 applies when adding, and sync drops nothing', async () => {
  const phone = await startPhone();
  await phone.uploader.setOnline(false);
  const files = Array.from({length: 21}, (_, index) => pdf(`${index + 1}.pdf`));
  expect(await phone.attach('s', ...files)).toEqual([
    '“21.pdf” was not attached: a sermon can have at most 20 attachments.',
  ]);
  expect(phone.filesOnDisk()).toHaveLength(20);
  await phone.settle();

  const tablet = await startPhone('Tablet');
  await tablet.attach('s', pdf());
  await tablet.settle();
  await phone.settle();
  expect(
    [await phone.list('s'), await tablet.list('s')].map(({length}) => length),
  ).toEqual([21, 21]);
});

test('a refused file leaves no row and no bytes, and the others are attached', async () => {
  const phone = await startPhone();
  expect(
    await phone.attach(
      's',
      {name: 'online.pdf', content: null, size: 900},
      {name: 'empty.txt', content: ''},
      {name: 'photo.pdf', content: jpegBytes()},
      {name: 'unmeasured.pdf', content: pdfBytes(26 * 1024 * 1024), size: null},
      {name: null, content: pdfBytes(), size: 1},
    ),
  ).toEqual([
    expect.stringContaining('“online.pdf” could not be read'),
    expect.stringContaining('“empty.txt” is empty'),
    expect.stringContaining('“photo.pdf” is not a PDF'),
    expect.stringContaining('“unmeasured.pdf” is 26 MB'),
  ]);
  phone.phone.isDiskFull = true;
  expect(await phone.attach('s', pdf())).toEqual([
    expect.stringContaining('no storage left'),
  ]);

  expect(await phone.list('s')).toMatchObject([
    {file_name: 'Unnamed file.pdf', size_bytes: 2000},
  ]);
  expect(phone.filesOnDisk()).toHaveLength(1);
  expect(await phone.db.all('SELECT 1 FROM local_files')).toHaveLength(1);
});

test('copies go when their attachment is removed, discarded or purged, on every device', async () => {
  const phone = await startPhone();
  const sermonId = await phone.addSermon({title: 'Advent'});
  await phone.attach(sermonId, pdf('removed.pdf'), pdf('purged.pdf'));
  await phone.attach('never-saved', pdf());
  await discardDraft(phone.db, 'never-saved');
  await discardDraft(phone.db, sermonId);
  await phone.settle();
  const tablet = await startPhone('Tablet');
  await tablet.settle();
  const rows = await tablet.list(sermonId);
  await Promise.all(rows.map((row) => ensureCopy(tablet, row)));
  async function copiesAfterSync() {
    await phone.settle();
    await tablet.settle();
    return [phone.filesOnDisk().length, tablet.filesOnDisk().length];
  }
  expect(await copiesAfterSync()).toEqual([2, 2]);

  switchPhone(phone.phone);
  await phone.remove(
    'attachments',
    rows.find(({file_name}) => file_name === 'removed.pdf').id,
  );
  await phone.remove('sermons', sermonId);
  expect(await copiesAfterSync()).toEqual([1, 1]);

  daysLater = 31;
  await server.tidyUp();
  expect(await copiesAfterSync()).toEqual([0, 0]);
});

test('after a server restore, a copy that was only downloaded is sent again', async () => {
  const phone = await startPhone();
  await phone.settle();
  const restore = await server.backUp();
  await phone.attach('s', pdf());
  await phone.settle();
  const tablet = await startPhone('Tablet');
  await tablet.settle();
  const [row] = await tablet.list('s');
  await ensureCopy(tablet, row);

  await restore();
  await tablet.settle();
  const laptop = await startPhone('Laptop');
  await laptop.settle();
  const uri = await ensureCopy(laptop, (await laptop.list('s'))[0]);
  expect(readFileSync(fileURLToPath(uri))).toEqual(pdfBytes());
});

test('a photo is sent only once a saved profile names it, and is dropped if none does', async () => {
  const phone = await startPhone();
  const photos = await phone.pick(
    {name: 'a.jpg', content: jpegBytes()},
    {name: 'b.jpg', content: jpegBytes()},
  );
  await keepNewFile(phone.db, photos[0], 'flyer');
  const {storage_key} = await keepNewFile(phone.db, photos[1], 'flyer');
  await phone.startUploader();
  expect([phone.tries, phone.filesOnDisk().length]).toEqual([0, 2]);

  await phone.save('public_profiles', {
    id: account.user.id,
    slug: 'pastor',
    photo_key: storage_key,
  });
  await phone.uploader.idle();
  expect(server.blobs.map.size).toBe(1);

  daysLater = 2;
  await phone.startUploader();
  expect(phone.filesOnDisk()).toEqual([expect.stringContaining(storage_key)]);
});
