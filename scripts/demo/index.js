import {startServerProcess} from '../../jest/server.js';
import {DEMO_ACCOUNT, fillDemoAccount} from './fillAccount.js';

const server = await startServerProcess({PORT: process.env.PORT ?? '0'});
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => server.close());
}
await fillDemoAccount(server.url);
console.log(`Demo library: ${server.url}
  E-mail:   ${DEMO_ACCOUNT.email}
  Password: ${DEMO_ACCOUNT.password}
Press Ctrl-C to stop. The server's data is then deleted.`);
