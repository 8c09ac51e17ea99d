import {screen} from '@testing-library/react-native';
import {Linking, TurboModuleRegistry} from 'react-native';
import {startCrashReports} from '../../data/device/crashReports.js';
import {
  fill,
  intercept,
  launchApp,
  library,
  press,
  signIn,
  signUp,
  syncNow,
  withRealServer,
} from '../../jest/app.js';
import {MEGABYTE, jpegBytes, pdfBytes} from '../../jest/sampleFiles.js';

withRealServer();
afterEach(() => jest.restoreAllMocks());

async function startSermon(title) {
  await press('New sermon');
  await fill('Title', title);
}

async function attach(choice) {
  await press('Attach');
  await press(new RegExp(`^${choice},`));
}

test('acceptance check 6: Offline flyer', async () => {
  const {phone, account} = await signUp();
  phone.setOnline(false);
  await startSermon('Easter Morning');
  phone.willPickImage({name: 'IMG_0412.heic', content: jpegBytes()});
  await attach('Image');
  await screen.findByText('Upload pending');
  await press('Save');

  await launchApp(phone);
  await press(/^Easter Morning/);
  await screen.findByText('Upload pending');
  phone.setOnline(true);
  await screen.findByText('Uploaded');
  await syncNow();

  const tablet = await signIn(account);
  await press(/^Easter Morning/);
  await screen.findByTestId('sermonDetail.attachments.flyer.thumbnail', {
    includeHiddenElements: true,
  });
  tablet.setOnline(false);
  await press(/^Open IMG_0412.jpg/);
  expect(tablet.viewed).toEqual([
    {name: 'IMG_0412.jpg', mime: 'image/jpeg', bytes: jpegBytes()},
  ]);
});

test('acceptance check 7: Oversized file', async () => {
  const {phone} = await signUp();
  await startSermon('A Long Word');
  phone.willPickDocuments({
    name: 'Collected.pdf',
    content: pdfBytes(30 * MEGABYTE),
  });
  await attach('Document');
  await screen.findByText(
    '“Collected.pdf” is 30 MB. The limit is 25 MB for each file.',
  );
  expect(await library().db.all('SELECT * FROM attachments')).toEqual([]);
});

test('a denial links to Settings, a failed upload has a retry badge, and a file can be removed', async () => {
  const {phone} = await signUp();
  await startSermon('Harvest');
  phone.willPickImage({errorCode: 'permission'});
  await attach('Image');
  await screen.findByText(/not allowed to see your photos/);
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  const refusal = {code: 'quota_exceeded', message: 'There is no room.'};
  const refusing = intercept(
    (url) => url.endsWith('/files') && Response.json(refusal, {status: 413}),
  );
  phone.willPickDocuments({name: 'Harvest.pdf', content: pdfBytes()});
  await attach('Document');
  await screen.findByText('There is no room.');
  refusing.mockRestore();
  await press('Retry upload of Harvest.pdf');
  await screen.findByText('Uploaded');

  await press('Remove Harvest.pdf');
  await press('Remove attachment');
  await screen.findByText('Attach a manuscript or a flyer.');
});

test('a sync error is reported without the notes that the server quoted', async () => {
  const {phone} = await signUp();
  const linking = jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
  global.ErrorUtils = {
    ...global.ErrorUtils,
    getGlobalHandler: jest.fn(),
    setGlobalHandler: jest.fn(),
  };
  startCrashReports();
  linking.mockRestore();
  const pushes = [];
  intercept(
    (url, {body}) =>
      url.endsWith('/sync/push') &&
      pushes.push(body) &&
      Response.json(
        {code: 'server_error', message: `Cannot store ${body}`},
        {status: 500},
      ),
  );
  await startSermon('Zerubbabel');
  await fill('Notes', 'Zerubbabel asked for prayer');
  await press('Save');
  await screen.findByRole('tab', {name: 'Library'});
  await syncNow();

  expect(pushes.at(-1)).toContain('Zerubbabel asked for prayer');
  expect(phone.crashReports[0].message).toBe('sync: server_error: 500');
  expect(JSON.stringify(phone.crashReports)).not.toContain('Zerubbabel');
});
