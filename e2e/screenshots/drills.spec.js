const { captureScreen } = require('../support/screenshots');
const { createClub, signInToDemoClub } = require('../support/accounts');

const getDrillId = async () => {
  const athlete = await signInToDemoClub('athlete');
  const { items } = await athlete.get(
    `/clubs/${athlete.club.id}/drill-assignments?userId=${athlete.user.id}`,
  );
  return items[0].drillId;
};

const buildDrillLink =
  (suffix = '') =>
  async () =>
    `/drills/${await getDrillId()}${suffix}`;

const getFormLink = async () => `/drill-form?drillId=${await getDrillId()}`;

captureScreen('Training', {
  name: 'Training-drills',
  login: 'athlete',
  link: '/training?tab=drills',
  hasStates: true,
});
captureScreen('Training', {
  name: 'Training-library',
  login: 'coach',
  link: '/training?tab=drills',
});
captureScreen('Training', {
  name: 'Training-library-empty',
  login: async () => (await createClub()).organizer,
  link: '/training?tab=drills',
});
captureScreen('DrillDetail', { login: 'athlete', link: buildDrillLink() });
captureScreen('DrillDetail', { name: 'DrillDetail-coach', login: 'coach', link: buildDrillLink() });
captureScreen('DrillForm', { login: 'coach', link: getFormLink });
captureScreen('DrillForm', {
  name: 'DrillForm-preview',
  login: 'coach',
  link: getFormLink,
  prepare: (page, t) => page.getByRole('switch', { name: t('drills:editor.preview') }).click(),
});
captureScreen('AssignDrill', { login: 'coach', link: buildDrillLink('/assign') });
captureScreen('DrillProgress', { login: 'coach', link: buildDrillLink('/progress') });
