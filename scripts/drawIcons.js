// Draws the app's icon, and writes every platform's copy: `node scripts/drawIcons.js`.
import {writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {launchChromium} from '../e2e/support/chromium.js';
import {palette} from '../styles/palette.js';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/SermonLibrary/Images.xcassets';

// An open book on a lectern, on Android's 108-unit canvas. A launcher shows the middle 72.
const SHAPES = [
  // The two pages, with their lines of text cut out.
  [
    palette.mist,
    'M52.9 37.5C47 33 39.5 32 32 33.5V57C39.5 55.5 47 56.5 52.9 61Z' +
      'M36 38.6C41 38 45 38.8 49 40.8V42.8C45 40.8 41 40 36 40.6Z' +
      'M36 44.1C41 43.5 45 44.3 49 46.3V48.3C45 46.3 41 45.5 36 46.1Z' +
      'M36 49.6C39.5 49.2 42 49.4 45 50.3V52.3C42 51.4 39.5 51.2 36 51.6Z',
  ],
  [
    palette.mist,
    'M55.1 37.5C61 33 68.5 32 76 33.5V57C68.5 55.5 61 56.5 55.1 61Z',
  ],
  // The ribbon.
  [palette.deepPine, 'M63.5 31H69V49L66.25 46.5L63.5 49Z'],
  // The lectern.
  [
    palette.highlight,
    'M30 60C39 58 47 59 54 64.5C61 59 69 58 78 60V63C70 61.5 63.5 62 57.5 66L58.5 75H64V78.5H44V75H49.5L50.5 66C44.5 62 38 61.5 30 63Z',
  ],
];

const svg = (radius) =>
  [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">',
    `<rect x="18" y="18" width="72" height="72" rx="${radius}" fill="${palette.pine}"/>`,
    ...SHAPES.map(
      ([fill, path]) =>
        `<path fill="${fill}" fill-rule="evenodd" d="${path}"/>`,
    ),
    '</svg>\n',
  ].join('\n');

const androidVector = [
  '<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">',
  ...SHAPES.map(
    ([fill, path]) =>
      `    <path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${path}" />`,
  ),
  '</vector>\n',
].join('\n');

const androidColors = [
  '<resources>',
  ...['pine', 'seafoam'].map(
    (name) => `    <color name="${name}">${palette[name]}</color>`,
  ),
  '</resources>\n',
].join('\n');

const ROUNDED = 16;
const DENSITIES = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
const PICTURES = [
  ...Object.entries(DENSITIES).map(([density, size]) => [
    `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    size,
    ROUNDED,
  ]),
  // iOS rounds these itself, and the App Store refuses transparency.
  [`${IOS}/AppIcon.appiconset/icon.png`, 1024, 0],
  ['web/public/icon-192.png', 192, 0],
  ['web/public/icon-512.png', 512, 0],
  [`${IOS}/LaunchIcon.imageset/icon.png`, 360, ROUNDED],
];

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
await writeFile('web/public/icon.svg', svg(ROUNDED));
await writeFile(
  `${ANDROID}/drawable/ic_launcher_foreground.xml`,
  androidVector,
);
await writeFile(`${ANDROID}/values/colors.xml`, androidColors);

const browser = await launchChromium();
const page = await browser.newPage();
for (const [path, size, radius] of PICTURES) {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`<body style="margin: 0">${svg(radius)}</body>`);
  await page.screenshot({path, omitBackground: radius > 0});
}
await browser.close();
