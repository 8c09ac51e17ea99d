import {parseArgs} from 'node:util';
import {AppError} from '../../logic/contract/AppError.js';
import {SETTINGS} from '../settings.js';

const OPTIONS = {
  force: {type: 'boolean'},
  help: {type: 'boolean', short: 'h'},
  version: {type: 'boolean', short: 'v'},
};
const FOLDER_COUNTS = {serve: [0], backup: [0, 1], restore: [1]};

const describeSetting = ([name, {help, fallback}]) =>
  `  ${name.padEnd(22)}${help}${fallback ? ` (${fallback})` : ''}`;

export const HELP = `Usage:
  sermon-library                           serve the app and its API
  sermon-library backup [FOLDER]           copy rows and files, even while serving
  sermon-library restore FOLDER [--force]  bring a backup back; --force replaces existing data
  sermon-library --help | --version

Settings are environment variables (defaults in brackets):
${Object.entries(SETTINGS).map(describeSetting).join('\n')}`;

const misuse = (problem) =>
  new AppError('bad_usage', `${problem}. See sermon-library --help.`);

function parse(args) {
  try {
    return parseArgs({args, options: OPTIONS, allowPositionals: true});
  } catch (error) {
    throw misuse(error.message.split('. ')[0]);
  }
}

/** Gives `{command, folder, force}`. */
export function readCommandLine(args) {
  const {values, positionals} = parse(args);
  if (values.help || values.version) {
    return {command: values.help ? 'help' : 'version'};
  }
  const [command = 'serve', ...folders] = positionals;
  if (!Object.hasOwn(FOLDER_COUNTS, command)) {
    throw misuse(`There is no command "${command}"`);
  }
  if (!FOLDER_COUNTS[command].includes(folders.length)) {
    throw misuse(
      `${command} takes ${command === 'serve' ? 'no' : 'one'} folder`,
    );
  }
  if (values.force && command !== 'restore') {
    throw misuse('Only restore takes --force');
  }
  return {command, folder: folders[0], force: values.force};
}
