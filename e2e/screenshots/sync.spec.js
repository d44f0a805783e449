const { createAccount } = require('../support/accounts');
const { captureScreen } = require('../support/screenshots');

/** Stores a score that the server has refused, as the sync queue does, and restarts the app. */
const storeFailedItem = async (page, t, account) => {
  const item = {
    id: 'item-1',
    sequence: 1,
    userId: account.user.id,
    kind: 'score',
    label: 'Winter Open · Mira Lindqvist',
    error: { status: 404, code: 'not_found' },
  };
  await page.evaluate(
    value => localStorage.setItem(`storage:syncQueue:${value.id}`, JSON.stringify(value)),
    item,
  );
  await page.reload();
  await page.getByRole('button', { name: t('actions.retry') }).waitFor();
};

const options = { login: createAccount, link: '/unsent-changes' };

captureScreen('SyncQueue', { ...options, prepare: storeFailedItem });
captureScreen('SyncQueue', { ...options, name: 'SyncQueue-empty' });
