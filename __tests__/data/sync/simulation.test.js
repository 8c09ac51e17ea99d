import {simulate} from '../../../jest/simulation/simulate.js';

const SEEDS = Array.from({length: 30}, (_, index) => index + 1);

test('devices agree, keep all text and publish nothing withdrawn, whatever goes wrong', async () => {
  const passed = [];
  await simulate(SEEDS, {
    onPassed: (seed) => passed.push(seed),
    shrinks: false,
  });
  expect(passed).toEqual(SEEDS);
});
