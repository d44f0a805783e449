/**
 * What the viewer may do with a payment. The server enforces the same rules.
 *
 * @param {import('../../api/generated/types').PaymentDetail} payment
 */
export const getPaymentPermissions = (payment, { userId, isOrganizer }) => {
  const isSeller = payment.seller?.id === userId;
  return {
    canRecord: payment.status === 'approved' && (isOrganizer || isSeller),
    canRefund: ['approved', 'captured'].includes(payment.status) && isOrganizer,
    canRepay: payment.isRefundDue && (isOrganizer || (isSeller && payment.isHeldBySeller)),
  };
};

/**
 * Lists what has happened to a payment as `{kind, instant, person}`, oldest first.
 *
 * @param {import('../../api/generated/types').PaymentDetail} payment
 */
export const listPaymentEvents = payment => {
  const isManual = payment.method === 'manual';
  const refundKind = payment.refundMethod === 'balance' ? 'refunded' : 'refundDue';
  return [
    {
      kind: isManual ? 'approved' : 'debited',
      instant: payment.createdAt,
      person: payment.createdBy,
    },
    { kind: 'captured', instant: isManual && payment.capturedAt, person: payment.capturedBy },
    { kind: 'voided', instant: payment.voidedAt, person: payment.reversedBy },
    { kind: refundKind, instant: payment.refundedAt, person: payment.reversedBy },
    { kind: 'repaid', instant: payment.repaidAt, person: payment.repaidBy },
  ].filter(event => event.instant);
};
