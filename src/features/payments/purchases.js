export const PURPOSE_ICONS = {
  booking: 'calendar-check',
  registration: 'trophy',
  order: 'shopping',
};

export const METHOD_ICONS = { balance: 'wallet', manual: 'cash-multiple' };

/** Returns `[name, params]` of the screen that shows the purchase of a checkout or a payment. */
export const getPurchaseRoute = ({ purpose, referenceId, tournamentId }) =>
  ({
    booking: ['BookingDetail', { bookingId: referenceId }],
    registration: ['TournamentDetail', { tournamentId }],
    order: ['OrderDetail', { orderId: referenceId }],
  })[purpose];
