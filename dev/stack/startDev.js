const logins = require('../logins.json');
const { listServerCommands, prepareDatabase, runCommands, VITE_CONFIG } = require('./processes');
const { DEV_SETTINGS, SERVER_DIRECTORY } = require('./settings');

prepareDatabase(DEV_SETTINGS);

console.log(`Preview  ${DEV_SETTINGS.previewUrl}`);
console.log(`API      ${DEV_SETTINGS.apiUrl}`);
console.log(`Mail     ${DEV_SETTINGS.inboxUrl}`);
console.log(`\nTest logins, all with the password ${logins.password}`);
Object.entries(logins.emails).forEach(([role, email]) =>
  console.log(`  ${role.padEnd(10)} ${email}`),
);

runCommands(DEV_SETTINGS, [
  ...listServerCommands(DEV_SETTINGS),
  { name: 'beat', command: 'celery --quiet --app tenring.worker beat', cwd: SERVER_DIRECTORY },
  { name: 'metro', command: 'react-native start --no-interactive' },
  {
    name: 'preview',
    command: `vite ${VITE_CONFIG} --port ${DEV_SETTINGS.ports.preview} --strictPort`,
  },
]);
