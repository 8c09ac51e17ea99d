import {
  formatElapsed,
  readClock,
  startClock,
  toggleClock,
} from '../../../logic/sermons/clock.js';
import {resumePulpit} from '../../../logic/sermons/resumePulpit.js';

const MINUTE = 60_000;
const sermon = {manuscript: 'm'.repeat(100), outline: 'o'.repeat(10)};
const place = {
  clock: startClock(0),
  leftAt: 10 * MINUTE,
  offsets: {manuscript: 40, outline: 10},
};

it('carries on after a short interruption', () => {
  const {clock, offsets} = resumePulpit(sermon, place, 11 * MINUTE);
  expect(readClock(clock, 11 * MINUTE)).toBe(11 * MINUTE);
  expect(offsets).toEqual(place.offsets);
});

it('on a later visit keeps the place, but restarts the clock and a finished text', () => {
  const {clock, offsets} = resumePulpit(sermon, place, 60 * MINUTE);
  expect(readClock(clock, 60 * MINUTE)).toBe(0);
  expect(offsets).toEqual({manuscript: 40, outline: 0});
});

it('does not count the time that the clock is paused', () => {
  const paused = toggleClock(startClock(0), MINUTE);
  expect(readClock(paused, 5 * MINUTE)).toBe(MINUTE);
  expect(readClock(toggleClock(paused, 5 * MINUTE), 6 * MINUTE)).toBe(
    2 * MINUTE,
  );
});

it.each([
  [999, '0:00'],
  [425_000, '7:05'],
  [3_729_000, '1:02:09'],
])('shows %d ms as %s', (ms, text) => {
  expect(formatElapsed(ms)).toBe(text);
});
