// `npm run simulate -- [--seeds N] [--from N] [--workers N]` plays the sync
// simulation. With TEST_DATABASE_URL set, the server runs on that PostgreSQL.
import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';
import {
  isMainThread,
  parentPort,
  Worker,
  workerData,
} from 'node:worker_threads';

const DEFAULTS = {seeds: 10_000, from: 1, workers: availableParallelism()};
const REPORT_EVERY = 1000;

function readOptions() {
  const options = Object.fromEntries(
    Object.keys(DEFAULTS).map((name) => [name, {type: 'string'}]),
  );
  const {values, positionals} = parseArgs({options, allowPositionals: true});
  const given = {...(positionals.length && {seeds: positionals[0]}), ...values};
  return Object.fromEntries(
    Object.entries({...DEFAULTS, ...given}).map(([name, value]) => {
      if (!/^[1-9]\d{0,8}$/.test(value)) {
        throw new Error(`--${name} must be a whole number from 1 up.`);
      }
      return [name, Number(value)];
    }),
  );
}

function runWorkers({seeds, from, workers}) {
  const count = Math.min(workers, seeds);
  const startedAt = Date.now();
  let passed = 0;
  for (let index = 0; index < count; index += 1) {
    const share = Array.from(
      {length: Math.ceil((seeds - index) / count)},
      (_, turn) => from + index + turn * count,
    );
    new Worker(new URL(import.meta.url), {workerData: share})
      .on('message', () => {
        passed += 1;
        if (passed % REPORT_EVERY === 0 || passed === seeds) {
          console.log(
            `${passed} of ${seeds} seeds passed in ${Math.round((Date.now() - startedAt) / 1000)} s`,
          );
        }
      })
      .on('error', (error) => {
        console.error(
          `${error.message}\n\nReplay it with: npm run simulate -- --seeds 1 --from SEED`,
        );
        process.exit(1);
      });
  }
}

if (isMainThread) {
  try {
    runWorkers(readOptions());
  } catch (error) {
    console.error(error.message);
    process.exit(2);
  }
} else {
  const {simulate} = await import('../jest/simulation/simulate.js');
  await simulate(workerData, {
    onPassed: (seed) => parentPort.postMessage(seed),
  });
}
