import {withBrowser} from './support/browser.js';
import {setFontScale} from './support/fontScale.js';
import {findOverflow} from './support/overflow.js';
import {faultsOnTour, TOURS} from './support/tour/index.js';

const world = withBrowser();

test.each(Object.entries(TOURS))(
  'no text overflows at 320 points and double size: %s',
  async (name, tour) => {
    const page = await world.openDevice({
      viewport: {width: 320, height: 568},
      serviceWorkers: 'block',
    });
    await setFontScale(page, 2);
    expect(
      await faultsOnTour(tour, {
        page,
        server: world.server,
        inspect: findOverflow,
      }),
    ).toEqual([]);
  },
);
