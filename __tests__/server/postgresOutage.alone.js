// This needs the PostgreSQL that .ci/services starts, and stops it for a while.
import {execFileSync} from 'node:child_process';
import {change} from '../../jest/httpClient.js';
import {
  closeAfterTest,
  emptyStorage,
  refusal,
  serveAsProcess,
} from '../../jest/serverSuite.js';
import {createWriter, expectNothingLost} from '../../jest/steadyWriter.js';

test.each(['fast', 'immediate'])(
  'PostgreSQL stopping (%s) gives 503, and the server recovers when it returns',
  async (mode) => {
    const control = (...args) =>
      execFileSync(process.env.TEST_PG_CTL, args, {stdio: 'ignore'});
    const server = await serveAsProcess(
      await emptyStorage({database: 'postgres'}),
    );
    closeAfterTest(() => control('restart'));
    const ruth = await server.guest.signUp();
    const {record, writeThrough} = createWriter(ruth);
    await writeThrough(() => control('stop', '-m', mode));

    expect(record.errors).toMatchObject(
      Array(4).fill({status: 503, code: 'unavailable'}),
    );
    expect(await ruth.call('GET', '/health')).toMatchObject(
      refusal(503, 'unavailable'),
    );
    control('start');
    await ruth.push([change('sermons', {title: 'Afterwards'})]);
    await expectNothingLost(ruth, record);
  },
);
