const { createClub, createMember } = require('../support/accounts');
const { createOrder, createProduct } = require('../support/marketplace');
const { saveBankDetails, topUpBalance } = require('../support/payments');
const { expect, pressButton } = require('../support/phone');
const { createBooking, openRange } = require('../support/range');
const { captureScreen } = require('../support/screenshots');

const createPayer = async () => {
  const setup = await createClub();
  const account = await createMember(setup.club);
  await Promise.all([topUpBalance(setup, account, 1200), saveBankDetails(setup)]);
  return { ...account, ...setup };
};

const createBookingLink = async payer => {
  const lane = await openRange(payer, { feeCents: 800 });
  return `/checkout/booking/${(await createBooking(payer, payer.club, lane)).id}`;
};

const createOrderLink = async payer => {
  const product = await createProduct(payer.organizer, payer.club);
  return `/checkout/order/${(await createOrder(payer, product)).id}`;
};

const submitPayment = async (page, t, buttonName) => {
  await pressButton(page, buttonName);
  await expect(page.getByText(t('checkout:receipt'))).toBeVisible();
};

captureScreen('Checkout', { login: createPayer, link: createBookingLink, hasStates: true });
captureScreen('Checkout', {
  name: 'Checkout-insufficient',
  login: createPayer,
  link: createOrderLink,
});
captureScreen('Checkout', {
  name: 'Checkout-paid',
  login: createPayer,
  link: createBookingLink,
  prepare: (page, t) => submitPayment(page, t, /8[.,]00/),
});
captureScreen('Checkout', {
  name: 'Checkout-due',
  login: createPayer,
  link: createOrderLink,
  prepare: (page, t) => submitPayment(page, t, t('checkout:payLater')),
});
captureScreen('Checkout', {
  name: 'Checkout-expired',
  login: createPayer,
  link: createBookingLink,
  prepare: async (page, t) => {
    await page.clock.setSystemTime(Date.now() + 11 * 60 * 1000);
    await expect(page.getByText(t('checkout:expired'))).toBeVisible();
  },
});
