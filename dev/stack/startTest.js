// The stack of the browser tests: a freshly seeded database and a built preview.
const path = require('node:path');
const { listServerCommands, prepareDatabase, runCommands, VITE_CONFIG } = require('./processes');
const { TEST_SETTINGS } = require('./settings');

const viteOptions = `${VITE_CONFIG} --outDir "${path.join(TEST_SETTINGS.dataDirectory, 'preview')}"`;

prepareDatabase(TEST_SETTINGS, ['--reset']);

runCommands(TEST_SETTINGS, [
  ...listServerCommands(TEST_SETTINGS),
  {
    name: 'preview',
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${TEST_SETTINGS.ports.preview} --strictPort`,
  },
]);
