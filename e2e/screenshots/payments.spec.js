const { createClub, createMember } = require('../support/accounts');
const { pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');

const createOrganizer = async () => (await createClub()).organizer;

const buildPaymentLink = buildQuery => async account => {
  const { items } = await account.get(`/clubs/${account.club.id}/payments?${buildQuery(account)}`);
  return `/payments/${items[0].id}`;
};

captureScreen('Balance', { login: 'athlete', link: '/balances', hasStates: true });
captureScreen('Balance', {
  name: 'Balance-empty',
  login: async () => createMember((await createClub()).club),
  link: '/balances',
});
captureScreen('Balance', {
  name: 'Balance-instructions',
  login: 'guardian',
  link: '/balances',
  prepare: (page, t) => pressButton(page, t('payments:balance.howToTopUp')),
});
captureScreen('Balance', {
  name: 'Balance-top-up',
  login: 'organizer',
  link: '/balances',
  prepare: (page, t) => pressButton(page, t('payments:entryForm.top_up.action')),
});
captureScreen('PaymentHistory', {
  login: 'athlete',
  link: ({ user }) => `/balances/${user.id}/payments`,
});
captureScreen('PaymentList', { login: 'organizer', link: '/payments', hasStates: true });
captureScreen('PaymentList', {
  name: 'PaymentList-balances',
  login: 'organizer',
  link: '/payments?tab=balances',
});
captureScreen('PaymentList', {
  name: 'PaymentList-empty',
  login: createOrganizer,
  link: '/payments',
});
captureScreen('PaymentDetail', { login: 'organizer', link: buildPaymentLink(() => 'state=due') });
captureScreen('PaymentDetail', {
  name: 'PaymentDetail-refund-due',
  login: 'organizer',
  link: buildPaymentLink(() => 'state=refund_due'),
});
captureScreen('PaymentDetail', {
  name: 'PaymentDetail-payer',
  login: 'athlete',
  link: buildPaymentLink(({ user }) => `state=due&userId=${user.id}`),
});
captureScreen('PaymentSettings', { login: 'organizer', link: '/payment-settings' });
