import { buildOrder } from '../../../test/fixtures/marketplace';
import { SELLER } from '../../../test/fixtures/payments';
import { USER } from '../../../test/fixtures/session';
import { getOrderPermissions, listOrderSteps } from './orderRules';

const INSTANT = '2027-03-02T10:00:00Z';
const VIEWERS = {
  buyer: { userId: USER.id, athleteIds: [USER.id], isOrganizer: false },
  guardian: { userId: 'guardian-1', athleteIds: [USER.id], isOrganizer: false },
  seller: { userId: SELLER.id, athleteIds: [SELLER.id], isOrganizer: false },
};

test.each([
  [['placed', 'paid', 'ready', 'collected'], {}],
  [['placed', 'paid', 'shipped', 'delivered'], { deliveryMethod: 'shipping' }],
  [['placed', 'paid', 'collected'], { status: 'delivered', deliveredAt: INSTANT }],
  [['placed', 'paid', 'cancelled'], { status: 'cancelled', cancelledAt: INSTANT }],
  [['placed', 'expired'], { status: 'cancelled', isExpired: true, paidAt: null }],
])('lists the steps %j', (expectedStages, values) => {
  const steps = listOrderSteps(buildOrder(values));

  expect(steps.map(step => step.stage)).toEqual(expectedStages);
});

test.each([
  ['guardian', 'pending_payment', { canPay: true }],
  ['seller', 'pending_payment', { canPay: false, nextStatuses: [] }],
  ['buyer', 'paid', { canCancel: true, nextStatuses: [] }],
  ['buyer', 'shipped', { canCancel: false }],
  ['seller', 'shipped', { canCancel: true, nextStatuses: ['delivered'] }],
  ['seller', 'cancelled', { canCancel: false, nextStatuses: [] }],
])('the %s of a %s order has %o', (viewerName, status, expected) => {
  const order = buildOrder({ status, payment: null });

  expect(getOrderPermissions(order, VIEWERS[viewerName])).toMatchObject(expected);
});
