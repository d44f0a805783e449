const { randomUUID } = require('node:crypto');
const moment = require('moment-timezone');
const { createClub } = require('./accounts');

/** Creates a free ranking draft that starts in 30 days. `values` override the request's fields. */
const createTournament = (organizer, club, values = {}) => {
  const startDate =
    values.startDate ?? moment.tz(club.timezone).add(30, 'days').format('YYYY-MM-DD');
  return organizer.post('/tournaments', {
    clubId: club.id,
    name: 'Harbour Open',
    venue: 'Harbour Range',
    startDate,
    endDate: startDate,
    discipline: 'air_rifle_10m',
    format: 'ranking',
    feeCents: 0,
    capacity: 64,
    registrationDeadline: moment.tz(startDate, club.timezone).endOf('day').toISOString(),
    ...values,
  });
};

const publishTournament = async (organizer, club, values) => {
  const draft = await createTournament(organizer, club, values);
  return organizer.post(`/tournaments/${draft.id}/publish`);
};

const registerAthlete = (account, tournament, values = {}) =>
  account.post('/registrations', { id: randomUUID(), tournamentId: tournament.id, ...values });

/** Enters athletes without a login, with start numbers in order. Each entry has `user.id`. */
const addGuestEntries = async (organizer, tournament, names, values = {}) => {
  const entries = [];
  for (const guestName of names) {
    const body = { id: randomUUID(), guestName, isComplimentary: true, ...values };
    entries.push(await organizer.post(`/tournaments/${tournament.id}/entries`, body));
  }
  return entries;
};

/** Returns a screenshot `link` to `suffix` under the path of the tournament called `name`. */
const buildTournamentLink =
  (name, suffix = '') =>
  async account => {
    const [{ membership }] = await account.get('/memberships');
    const query = new URLSearchParams({ search: name });
    const { items } = await account.get(`/clubs/${membership.club.id}/tournaments?${query}`);
    return `/tournaments/${items[0].id}${suffix}`;
  };

/** Returns the `login` and `link` for `captureScreen` of a tournament without any content. */
const buildEmptyTournamentOptions = suffix => ({
  login: async () => {
    const { club, organizer } = await createClub();
    return { ...organizer, club };
  },
  link: async account =>
    `/tournaments/${(await publishTournament(account, account.club)).id}${suffix}`,
});

module.exports = {
  addGuestEntries,
  buildTournamentLink,
  buildEmptyTournamentOptions,
  publishTournament,
  registerAthlete,
};
