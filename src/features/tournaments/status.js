const ACTIVE_STATUSES = ['open', 'closed', 'running'];

/** Published, and neither finished nor cancelled. */
export const isActive = tournament => ACTIVE_STATUSES.includes(tournament.status);

export const isUpcoming = tournament => isActive(tournament) && tournament.status !== 'running';

/** An open tournament whose deadline has passed reads as closed. */
export const getDisplayStatus = ({ status, isRegistrationOpen }) =>
  status === 'open' && !isRegistrationOpen ? 'closed' : status;

export const hasEntry = (tournament, userId) =>
  tournament.viewerEntries.some(entry => entry.user.id === userId);
