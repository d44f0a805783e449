const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { concurrently } = require('concurrently');
const { ROOT_DIRECTORY, SERVER_DIRECTORY } = require('./settings');

const VITE_CONFIG = '--config dev/preview/vite.config.mjs';

const listServerCommands = ({ ports, previewUrl }) => [
  { name: 'api', command: 'gunicorn dev_wsgi:app', cwd: SERVER_DIRECTORY },
  {
    name: 'worker',
    command: 'celery --quiet --app tenring.worker worker --concurrency 1 --without-mingle',
    cwd: SERVER_DIRECTORY,
  },
  { name: 'mail', command: `python -m mail_server ${ports.smtp} ${ports.inbox} ${previewUrl}` },
  { name: 'oidc', command: `node dev/oidc/server.mjs ${ports.oidc}` },
];

/** Creates, migrates and seeds the database, or exits with the reason. */
const prepareDatabase = ({ environment, dataDirectory }, options = []) => {
  if (!fs.existsSync(path.join(SERVER_DIRECTORY, '.venv'))) {
    console.error('server/.venv is missing. Run: poetry -C server install');
    process.exit(1);
  }
  fs.mkdirSync(dataDirectory, { recursive: true });
  const { status } = spawnSync('python', ['-m', 'prepare_database', ...options], {
    env: environment,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
};

/** Runs the commands until one of them exits or the user interrupts. */
const runCommands = ({ environment }, commands) =>
  concurrently(
    commands.map(command => ({ cwd: ROOT_DIRECTORY, env: environment, ...command })),
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  ).result.catch(() => process.exit(1));

module.exports = { listServerCommands, prepareDatabase, runCommands, VITE_CONFIG };
