const { createClub, signInToDemoClub } = require('../support/accounts');
const { captureScreen } = require('../support/screenshots');
const { getDate } = require('../support/training');

const getGroupId = async account => (await account.get(`/clubs/${account.club.id}/groups`))[0].id;

const getAthleteLink = async () => `/athletes/${(await signInToDemoClub('athlete')).user.id}`;

captureScreen('Training', {
  name: 'Training-roster',
  login: 'coach',
  link: '/training',
  hasStates: true,
});
captureScreen('Training', {
  name: 'Training-roster-empty',
  login: async () => (await createClub()).organizer,
  link: '/training?tab=roster',
});
captureScreen('AthleteDetail', { login: 'coach', link: getAthleteLink, hasStates: true });
captureScreen('AthleteDetail', {
  name: 'AthleteDetail-organizer',
  login: 'organizer',
  link: getAthleteLink,
});
captureScreen('GroupForm', {
  login: 'organizer',
  link: async account => `/group-form?groupId=${await getGroupId(account)}`,
});
captureScreen('RollCall', {
  login: 'coach',
  link: async coach => `/groups/${await getGroupId(coach)}/roll-call?date=${getDate(-2)}`,
});
captureScreen('AttendanceHistory', {
  login: 'coach',
  link: async coach => `/groups/${await getGroupId(coach)}/attendance`,
});
