import { getPaymentPermissions } from '../payments/paymentRules';

/** @typedef {import('../../api/generated/types').OrderDetail} OrderDetail */

const COLLECTION_STAGES = { shipped: 'ready', delivered: 'collected' };
const NEXT_STATUSES = { paid: ['shipped', 'delivered'], shipped: ['delivered'] };

/** A stage is a status as people see it: for collection, `shipped` is `ready`. */
export const getStage = (status, deliveryMethod) =>
  (deliveryMethod === 'collection' && COLLECTION_STAGES[status]) || status;

export const getOrderStage = order =>
  order.isExpired ? 'expired' : getStage(order.status, order.deliveryMethod);

export const isDispatched = order => ['shipped', 'delivered'].includes(order.status);

/**
 * Lists the order's timeline as `{stage, instant}`. A future step has no instant.
 *
 * @param {OrderDetail} order
 */
export const listOrderSteps = order => {
  const steps = [
    { stage: 'placed', instant: order.createdAt },
    { stage: 'paid', instant: order.paidAt },
    { stage: getStage('shipped', order.deliveryMethod), instant: order.shippedAt },
    { stage: getStage('delivered', order.deliveryMethod), instant: order.deliveredAt },
  ];
  const pastSteps = steps.filter(step => step.instant);
  if (order.status === 'cancelled') {
    const instant = order.isExpired ? order.reservedUntil : order.cancelledAt;
    return [...pastSteps, { stage: getOrderStage(order), instant }];
  }
  return order.status === 'delivered' ? pastSteps : steps;
};

/**
 * What `viewer: {userId, athleteIds, isOrganizer}` may do with an order.
 *
 * @param {OrderDetail} order
 */
export const getOrderPermissions = (order, viewer) => {
  const { payment, status } = order;
  const isManager = viewer.isOrganizer || viewer.userId === order.seller.id;
  const isBuyer = viewer.athleteIds.includes(order.buyer.id);
  const { canRecord = false, canRepay = false } = payment
    ? getPaymentPermissions(payment, viewer)
    : {};
  return {
    canPay: status === 'pending_payment' && !payment && (isBuyer || viewer.isOrganizer),
    canRecordPayment: status === 'pending_payment' && canRecord,
    canRepay,
    canCancel: status !== 'cancelled' && (isManager || !isDispatched(order)),
    nextStatuses: (isManager && NEXT_STATUSES[status]) || [],
  };
};
