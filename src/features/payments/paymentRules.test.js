import { buildPayment, SELLER } from '../../../test/fixtures/payments';
import { USER } from '../../../test/fixtures/session';
import { getPaymentPermissions, listPaymentEvents } from './paymentRules';

const INSTANT = '2027-03-02T10:00:00Z';
const VIEWERS = {
  payer: { userId: USER.id, isOrganizer: false },
  seller: { userId: SELLER.id, isOrganizer: false },
  organizer: { userId: 'organizer-1', isOrganizer: true },
};

test.each([
  ['payer', { canRecord: false, canRefund: false }],
  ['seller', { canRecord: true, canRefund: false }],
  ['organizer', { canRecord: true, canRefund: true }],
])('a due payment gives the %s %o', (viewerName, expected) => {
  const payment = buildPayment({ status: 'approved', seller: SELLER });

  expect(getPaymentPermissions(payment, VIEWERS[viewerName])).toMatchObject(expected);
});

test.each([true, false])('a seller repays only money that they took (%s)', isHeldBySeller => {
  const payment = buildPayment({ seller: SELLER, isRefundDue: true, isHeldBySeller });

  expect(getPaymentPermissions(payment, VIEWERS.seller).canRepay).toBe(isHeldBySeller);
});

test.each([
  [['debited', 'refunded'], { refundedAt: INSTANT }],
  [['approved', 'voided'], { method: 'manual', capturedAt: null, voidedAt: INSTANT }],
  [
    ['approved', 'captured', 'refundDue', 'repaid'],
    { method: 'manual', refundMethod: 'manual', refundedAt: INSTANT, repaidAt: INSTANT },
  ],
])('lists the events %j', (expectedKinds, values) => {
  const events = listPaymentEvents(buildPayment(values));

  expect(events.map(event => event.kind)).toEqual(expectedKinds);
});
