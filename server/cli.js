#!/usr/bin/env node
import {AppError} from '../logic/contract/AppError.js';
import {backUp, restore} from './commands/backUp.js';
import {HELP, readCommandLine} from './commands/commandLine.js';
import {serve} from './commands/serve.js';
import {readSettings} from './settings.js';
import {version} from './version.js';

const COMMANDS = {
  help: () => console.log(HELP),
  version: () => console.log(version),
  serve: () => serve(readSettings(process.env)),
  backup: (options) => backUp(readSettings(process.env), options),
  restore: (options) => restore(readSettings(process.env), options),
};

// Sermons are private, also from other users of this machine.
process.umask(0o077);

try {
  const {command, ...options} = readCommandLine(process.argv.slice(2));
  await COMMANDS[command](options);
} catch (error) {
  const isForeseen = error instanceof AppError || error.code;
  console.error(`sermon-library: ${isForeseen ? error.message : error.stack}`);
  process.exitCode = error.code === 'bad_usage' ? 2 : 1;
}
