const { randomUUID } = require('node:crypto');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql:///tenring_dev';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

const replacePath = (url, pathname) => Object.assign(new URL(url), { pathname }).href;

const buildSettings = ({ name, ports, databaseUrl, redisUrl, publicUrl, variables }) => {
  const dataDirectory = path.join(ROOT_DIRECTORY, '.cache', name);
  const apiUrl = publicUrl ?? `http://localhost:${ports.api}`;
  const previewUrl = `http://localhost:${ports.preview}`;
  return {
    ports,
    dataDirectory,
    apiUrl,
    previewUrl,
    inboxUrl: `http://127.0.0.1:${ports.inbox}`,
    environment: {
      ...process.env,
      PATH: [
        path.join(SERVER_DIRECTORY, '.venv/bin'),
        path.join(ROOT_DIRECTORY, 'node_modules/.bin'),
        process.env.PATH,
      ].join(path.delimiter),
      PYTHONPATH: [SERVER_DIRECTORY, path.join(ROOT_DIRECTORY, 'dev/server')].join(path.delimiter),
      DATABASE_URL: databaseUrl,
      REDIS_URL: redisUrl,
      PUBLIC_URL: apiUrl,
      UPLOAD_DIRECTORY: path.join(dataDirectory, 'uploads'),
      // The test logins are public, so the API leaves loopback only when a phone needs it.
      BIND_ADDRESS: publicUrl ? '0.0.0.0' : '127.0.0.1',
      PORT: String(ports.api),
      WEB_CONCURRENCY: '1',
      MAIL_SERVER: '127.0.0.1',
      MAIL_PORT: String(ports.smtp),
      MAIL_SECURITY: 'none',
      MAIL_SENDER: 'Tenring <no-reply@example.org>',
      OIDC_ISSUER: `http://127.0.0.1:${ports.oidc}`,
      OIDC_CLIENT_ID: 'tenring',
      OIDC_CLIENT_SECRET: 'unchecked-by-the-local-provider',
      OIDC_PROVIDER_NAME: 'Local ID',
      // A phone keeps the default, a tenring:// URL.
      ...(!publicUrl && { OIDC_APP_REDIRECT_URL: `${previewUrl}/oidc-result.html` }),
      ...variables,
    },
  };
};

const DEV_SETTINGS = buildSettings({
  name: 'dev',
  ports: { api: 8000, preview: 5173, smtp: 1025, inbox: 1080, oidc: 9400 },
  databaseUrl: DATABASE_URL,
  redisUrl: REDIS_URL,
  publicUrl: process.env.API_URL,
  variables: { SECRET_KEY: 'development-secret-that-protects-nothing' },
});

// Checkouts that run browser tests at the same time each set their own TEST_INSTANCE, 1 to 15.
const instance = Number(process.env.TEST_INSTANCE ?? 1);
const firstPort = 18000 + instance * 10;

const TEST_SETTINGS = buildSettings({
  name: `e2e-${instance}`,
  ports: {
    api: firstPort,
    preview: firstPort + 1,
    smtp: firstPort + 2,
    inbox: firstPort + 3,
    oidc: firstPort + 4,
  },
  databaseUrl: replacePath(DATABASE_URL, `/tenring_e2e_${instance}`),
  redisUrl: replacePath(REDIS_URL, `/${instance}`),
  // Rate limit counters are keyed by the secret, so those of an earlier run do not apply.
  variables: { SECRET_KEY: randomUUID(), SIGN_UPS_PER_HOUR: '100000' },
});

module.exports = { DEV_SETTINGS, ROOT_DIRECTORY, SERVER_DIRECTORY, TEST_SETTINGS };
