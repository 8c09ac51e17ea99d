// Does as much of each phone build as needs no Android or Apple SDK.
// Usage: npm run check:phones [-- android|ios]
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {findProjectFaults} from './projectFaults.js';

const PLATFORMS = ['android', 'ios'];
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];
const CLI = 'node_modules/react-native/cli.js';
const CODEGEN =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const FIREBASE = /^@react-native-firebase\//;

const run = (program, ...args) =>
  execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 26,
  });
const node = (...args) => run(process.execPath, ...args);
const readJson = (path) => JSON.parse(fs.readFileSync(path, 'utf8'));
const sizeOf = (path) => `${(fs.statSync(path).size / 2 ** 20).toFixed(1)} MB`;

const hasPodspec = (name) =>
  fs
    .readdirSync(join('node_modules', name))
    .some((file) => file.endsWith('.podspec'));

function bundle({platform, folder}) {
  const output = join(folder, 'index.bundle');
  const options = {
    platform,
    dev: false,
    // As in a release build, which leaves minifying to Hermes.
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': output,
    'sourcemap-output': `${output}.map`,
    'assets-dest': folder,
    'max-workers': 2,
  };
  node(
    CLI,
    'bundle',
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  );
  return sizeOf(output);
}

function compile({folder}) {
  const output = join(folder, 'index.hbc');
  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC}`;
  run(
    hermesc,
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    output,
    join(folder, 'index.bundle'),
  );
  return sizeOf(output);
}

// Firebase counts even when it is not linked, since a release may link it.
function projectFiles({platform, linked}) {
  const firebase = Object.keys(readJson('package.json').devDependencies).filter(
    (name) => FIREBASE.test(name),
  );
  const libraries = [...new Set([...linked, ...firebase])].map((name) =>
    join('node_modules', name),
  );
  const faults = findProjectFaults(platform, {folder: platform, libraries});
  assert(!faults.length, faults.join('\n'));
  return 'no faults';
}

// A package whose JavaScript is bundled without its native half crashes at launch.
function autolink({folder, config, linked}) {
  const bundled = readJson(join(folder, 'index.bundle.map')).sources.map(
    (source) =>
      /node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(
        source.replaceAll('\\', '/'),
      )?.[1],
  );
  const unlinked = [...new Set(bundled)].filter(
    (name) =>
      name &&
      name !== 'react-native' &&
      !FIREBASE.test(name) &&
      !linked.includes(name) &&
      hasPodspec(name),
  );
  assert(!unlinked.length, `Bundled but not linked: ${unlinked.join(', ')}.`);

  // Where CocoaPods leaves it, and so where codegen looks.
  const handOver = join(folder, 'build/generated/autolinking');
  fs.mkdirSync(handOver, {recursive: true});
  fs.writeFileSync(join(handOver, 'autolinking.json'), JSON.stringify(config));
  const firebase = linked.some((name) => FIREBASE.test(name))
    ? 'with'
    : 'without';
  return `${linked.length} libraries, ${firebase} Firebase`;
}

function codegen({platform, folder}) {
  node(
    CODEGEN,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
    '--forceOutputPath',
  );
  const headers = fs
    .readdirSync(folder, {recursive: true})
    .filter((file) => file.endsWith('.h'));
  assert(headers.length, 'Codegen wrote no headers.');
  return `${headers.length} headers`;
}

const STEPS = {
  'project files': projectFiles,
  'Metro bundle': bundle,
  'Hermes bytecode': compile,
  autolinking: autolink,
  codegen,
};

function check(platform) {
  assert(
    PLATFORMS.includes(platform),
    `"${platform}" is not ${PLATFORMS.join(' or ')}.`,
  );
  const config = JSON.parse(node(CLI, 'config'));
  assert(config.project[platform], `The ${platform} project was not found.`);
  const linked = Object.keys(config.dependencies).filter(
    (name) => config.dependencies[name].platforms[platform],
  );
  const folder = fs.mkdtempSync(join(tmpdir(), `sermon-${platform}-`));
  try {
    for (const [name, step] of Object.entries(STEPS)) {
      process.stdout.write(`${platform}, ${name}: `);
      console.log(step({platform, folder, config, linked}));
    }
  } finally {
    fs.rmSync(folder, {recursive: true, force: true});
  }
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
try {
  const asked = process.argv.slice(2);
  (asked.length ? asked : PLATFORMS).forEach(check);
} catch (error) {
  console.error(
    ['failed', error.stdout, error.message].filter(Boolean).join('\n'),
  );
  process.exitCode = 1;
}
