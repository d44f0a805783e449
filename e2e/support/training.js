const { randomUUID } = require('node:crypto');
const moment = require('moment-timezone');
const { createClub, createMember } = require('./accounts');
const { typeOnKeypad } = require('./keypad');
const { pressButton } = require('./phone');

const TIMEZONE = 'Europe/Berlin';

const getDate = (dayOffset = 0) => moment.tz(TIMEZONE).add(dayOffset, 'days').format('YYYY-MM-DD');

const createAthlete = async () => createMember((await createClub()).club);

/** A club whose coach has a group of two athletes. */
const createSquad = async () => {
  const { club, organizer } = await createClub();
  const [coach, ...athletes] = await Promise.all(
    ['Daniel Weber', 'Anika Rao', 'Jonas Dahl'].map(name => createMember(club, { name })),
  );
  await organizer.patch(`/memberships/${coach.membership.id}`, { roles: ['coach'] });
  const group = await coach.post('/groups', {
    clubId: club.id,
    name: 'Performance squad',
    memberIds: athletes.map(athlete => athlete.user.id),
  });
  return { club, coach, athletes, group };
};

/** Saves a finished air rifle session with these series totals, unless `values` say otherwise. */
const createPracticeSession = (athlete, scores, values = {}) =>
  athlete.put(`/practice-sessions/${randomUUID()}`, {
    discipline: 'air_rifle_10m',
    date: getDate(),
    status: 'finished',
    seriesCount: scores.length,
    series: scores.map(score => ({ score, innerTens: 0, shots: [] })),
    enteredAt: new Date().toISOString(),
    ...values,
  });

const listPracticeSessions = async athlete =>
  (await athlete.get(`/users/${athlete.user.id}/practice-sessions`)).items;

const enterSeries = async (page, text) => {
  await typeOnKeypad(page, text);
  await pressButton(page, 'Save series');
};

/** Taps the target `x` points right of and `y` points below its middle. */
const tapTarget = async (target, x, y) => {
  const { width, height } = await target.boundingBox();
  await target.click({ position: { x: width / 2 + x, y: height / 2 + y } });
};

module.exports = {
  createAthlete,
  createPracticeSession,
  createSquad,
  enterSeries,
  getDate,
  listPracticeSessions,
  tapTarget,
};
