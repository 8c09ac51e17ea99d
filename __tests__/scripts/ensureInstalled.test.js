import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';

const LIBRARY = 'node_modules/library';
const LOCKED = {
  '': {version: '1.0.0'},
  [LIBRARY]: {version: '2.0.0'},
  'node_modules/for-another-system': {version: '3.0.0', optional: true},
};

/** Whether the script calls npm, given what npm last installed and the folders that are there. */
function installs({recorded, folders}) {
  const project = mkdtempSync(join(tmpdir(), 'install-'));
  const write = (name, text, options) =>
    writeFileSync(join(project, name), text, options);
  folders.forEach((name) => mkdirSync(join(project, name), {recursive: true}));
  write('package-lock.json', JSON.stringify({packages: LOCKED}));
  if (recorded) {
    write(
      'node_modules/.package-lock.json',
      JSON.stringify({packages: recorded}),
    );
  }
  write('npm', '#!/bin/sh\necho "$1"', {mode: 0o755});
  const printed = execFileSync(
    process.execPath,
    ['scripts/ensureInstalled.js', project],
    {env: {PATH: project + delimiter + process.env.PATH}, encoding: 'utf8'},
  );
  rmSync(project, {recursive: true});
  return printed === 'ci\n';
}

const at = (version) => ({[LIBRARY]: {version}});

test.each([
  ['a plain npm install', {recorded: at('2.0.0'), folders: [LIBRARY]}, false],
  ['a fresh clone', {folders: []}, true],
  ['an install that was cut short', {folders: [LIBRARY]}, true],
  ['an older version', {recorded: at('1.9.0'), folders: [LIBRARY]}, true],
  ['a new library', {recorded: {}, folders: ['node_modules']}, true],
  [
    'a removed folder',
    {recorded: at('2.0.0'), folders: ['node_modules']},
    true,
  ],
])('whether to install after %s', (name, state, expected) => {
  expect(installs(state)).toBe(expected);
});
