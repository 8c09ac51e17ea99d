import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** The real server as its own process, on a free port with an empty data folder. */
export async function startServerProcess(
  env = {},
  [command, ...args] = [process.execPath, 'server/cli.js'],
) {
  const dataDir = mkdtempSync(join(tmpdir(), 'sermon-server-'));
  let child;
  const server = {
    dataDir,
    url: null,
    output: '',
    /** Starts it again after `halt`, on the same port and data. */
    start: () =>
      new Promise((resolve, reject) => {
        child = spawn(command, args, {
          env: {
            PATH: process.env.PATH,
            WEB_DIR: process.env.WEB_DIR,
            PORT: server.url ? new URL(server.url).port : '0',
            DATA_DIR: dataDir,
            AUTH_RATE_LIMIT: '0',
            ...env,
          },
        });
        const from = server.output.length;
        const listen = (text) => {
          server.output += text;
          const address = /http:\/\/[\w.]+:\d+/.exec(server.output.slice(from));
          if (address) {
            server.url ??= address[0];
            resolve();
          }
        };
        child.stdout.on('data', listen);
        child.stderr.on('data', listen);
        child.on('exit', () =>
          reject(new Error(`The server stopped:\n${server.output}`)),
        );
      }),
    async waitForOutput(pattern) {
      while (!pattern.test(server.output)) {
        await once(child.stdout, 'data');
      }
      return pattern.exec(server.output);
    },
    async halt() {
      if (child.exitCode === null && child.signalCode === null) {
        child.kill('SIGKILL');
        await once(child, 'exit');
      }
    },
    async close() {
      await server.halt();
      rmSync(dataDir, {recursive: true, force: true});
    },
  };
  await server.start();
  return server;
}

let accountsMade = 0;

export function newAccount() {
  accountsMade += 1;
  return {
    email: `preacher${accountsMade}@example.org`,
    password: 'a long pass phrase',
    display_name: 'Test Preacher',
  };
}
