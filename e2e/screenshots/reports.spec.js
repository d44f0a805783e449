const { createClub } = require('../support/accounts');
const { expect, pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');

const createOrganizer = async () => (await createClub()).organizer;

captureScreen('Reports', { login: 'organizer', link: '/reports', hasStates: true });
['attendance', 'participation', 'lanes', 'revenue'].forEach(tab =>
  captureScreen('Reports', {
    name: `Reports-${tab}`,
    login: 'organizer',
    link: `/reports?tab=${tab}`,
  }),
);
captureScreen('Reports', { name: 'Reports-empty', login: createOrganizer, link: '/reports' });
captureScreen('ClubExport', {
  login: createOrganizer,
  link: '/club-export',
  prepare: async (page, t) => {
    await pressButton(page, t('reports:export.start'));
    await expect(page.getByText(t('reports:export.status.ready'))).toBeVisible();
  },
});
