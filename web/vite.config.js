import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const root = fileURLToPath(new URL('.', import.meta.url));

/** Takes `adapter.web.js` wherever `adapter.js` has one, as Metro does for a platform. */
const webSiblings = {
  name: 'web-siblings',
  enforce: 'pre',
  resolveId: {
    filter: {id: /^\..*\.js$/},
    handler(source, importer) {
      const sibling = resolve(
        dirname(importer),
        source.replace(/\.js$/, '.web.js'),
      );
      return sibling !== resolve(importer) && existsSync(sibling)
        ? sibling
        : null;
    },
  },
};

/** Writes the service worker, with the list of files that the app needs offline. */
const offlineFiles = {
  name: 'offline-files',
  generateBundle(options, bundle) {
    const names = [
      ...Object.keys(bundle),
      ...readdirSync(resolve(root, 'public')),
    ];
    const files = ['/', ...names.map((name) => `/${name}`)];
    const id = `build-${createHash('sha256').update(files.join()).digest('hex').slice(0, 12)}`;
    this.emitFile({
      type: 'asset',
      fileName: 'sw.js',
      source: `const BUILD = ${JSON.stringify({id, files})};\n${readFileSync(resolve(root, 'serviceWorker.js'))}`,
    });
  },
};

export default defineConfig({
  root,
  plugins: [webSiblings, offlineFiles],
  define: {global: 'globalThis', __DEV__: 'false'},
  resolve: {
    extensions: [
      '.web.js',
      '.web.ts',
      '.web.tsx',
      '.mjs',
      '.js',
      '.ts',
      '.tsx',
      '.json',
    ],
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: /^(react-native|expo)-linear-gradient$/,
        replacement: 'react-native-web-linear-gradient',
      },
    ],
  },
  oxc: false,
  worker: {format: 'es'},
  build: {
    outDir: process.env.WEB_DIR ?? 'dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      checks: {
        moduleLevelDirective: false,
        bundlerTimings: false,
        importIsUndefined: false,
      },
      moduleTypes: {'.js': 'jsx'},
      transform: {jsx: 'react-jsx'},
    },
  },
});
