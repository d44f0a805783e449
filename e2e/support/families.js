const { createMember } = require('./accounts');

/** Creates a follower and makes them the guardian of `junior`, an account under 18. */
const createGuardian = async ({ club, organizer }, junior) => {
  const guardian = await createMember(club, { name: 'Claire Martin', role: 'follower' });
  const link = await guardian.post(`/clubs/${club.id}/athlete-links`, {
    athleteId: junior.user.id,
    isGuardian: true,
  });
  await organizer.post(`/athlete-links/${link.id}/approve`);
  await junior.post(`/athlete-links/${link.id}/approve`);
  return guardian;
};

module.exports = { createGuardian };
