/** Names what withdrawing does to the entry's money, as a key of `withdrawal.outcomes`. */
export const getWithdrawalOutcome = ({ payment }, { registrationDeadline }, now) => {
  const isBeforeDeadline = now < Date.parse(registrationDeadline);
  switch (payment?.status) {
    case 'captured':
      return isBeforeDeadline ? 'refunded' : 'notRefunded';
    case 'approved':
      return isBeforeDeadline ? 'voided' : 'stillDue';
    default:
      return 'noPayment';
  }
};

/** Withdrawing from then on would remove a result, so officials record DNS or DNF instead. */
export const hasAthleteStarted = ({ status, assignment }, tournament, now) =>
  status === 'confirmed' &&
  (assignment ? Date.parse(assignment.start) <= now : tournament.status === 'running');
