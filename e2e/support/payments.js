const { randomUUID } = require('node:crypto');

const topUpBalance = ({ club, organizer }, account, amountCents) =>
  organizer.post(`/clubs/${club.id}/balances/${account.user.id}/entries`, {
    id: randomUUID(),
    kind: 'top_up',
    amountCents,
  });

const getBalanceCents = async (club, account) =>
  (await account.get(`/clubs/${club.id}/balances/${account.user.id}`)).balanceCents;

const payPurchase = (account, purpose, purchase, method) =>
  account.post('/payments', { id: randomUUID(), purpose, referenceId: purchase.id, method });

const saveBankDetails = ({ club, organizer }) =>
  organizer.put(`/clubs/${club.id}/payment-settings`, {
    isManualEnabled: true,
    accountHolder: club.name,
    accountNumber: 'DE89 3704 0044 0532 0130 00',
    bankName: '',
    instructions: '',
  });

module.exports = { getBalanceCents, payPurchase, saveBankDetails, topUpBalance };
