import {
  formatElapsed,
  readClock,
  startClock,
  toggleClock,
} from '../../../logic/sermons/clock.js';
import {landmarkAt, resumePulpit} from '../../../logic/sermons/resumePulpit.js';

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

it('stays paused through a break, but not until the next day', () => {
  const paused = {...place, clock: toggleClock(place.clock, 10 * MINUTE)};
  const clockAt = (minutes) =>
    resumePulpit(sermon, paused, minutes * MINUTE).clock;
  expect(clockAt(16)).toEqual(paused.clock);
  expect(clockAt(300)).toEqual(paused.clock);
  expect(clockAt(700)).toEqual(startClock(700 * MINUTE));
});

describe('after an edit, the place is at the same words', () => {
  const verse = (name) => `${`${name} verse of the hymn. `.repeat(15)}\n\n`;
  const refrain = 'Sunday is coming. '.repeat(40);
  const added = verse('Added').repeat(3);
  const [one, two, three] = ['One', 'Two', 'Three'].map(verse);
  it.each([
    ['added far above', [one, two], [added + one, two]],
    ['added just above', [one, two], [one + added, two]],
    ['removed above', [one + two, three], [two, three]],
    ['added on both sides', [one, two], [added + one, two + added]],
    ['reworded', [one, two], [added + one, 'Quite new words.']],
    [
      'added above a refrain',
      [one + refrain, refrain],
      [added + one + refrain, refrain],
    ],
    [
      'added below a refrain',
      [one + refrain, refrain],
      [one + refrain, refrain + added],
    ],
  ])('text %s', (name, [above, below], [newAbove, newBelow]) => {
    const left = {
      ...place,
      offsets: {manuscript: above.length},
      landmarks: {manuscript: landmarkAt(above + below, above.length)},
    };
    const edited = {...sermon, manuscript: newAbove + newBelow};
    expect(resumePulpit(edited, left, 60 * MINUTE).offsets.manuscript).toBe(
      newAbove.length,
    );
  });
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
