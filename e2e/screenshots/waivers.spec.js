const { createClub } = require('../support/accounts');
const { pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');
const { drawSignature } = require('../support/waivers');

const signInToEmptyClub = async () => (await createClub()).organizer;

const findSafetyRules = async account => {
  const waivers = await account.get(`/clubs/${account.club.id}/waivers`);
  return waivers.find(({ template }) => template.title === 'Range safety rules').template;
};
const getSigningLink = async account => `/waivers/${(await findSafetyRules(account)).id}`;
const getTemplateLink = async account => `/waiver-templates/${(await findSafetyRules(account)).id}`;

captureScreen('WaiverList', { login: 'athlete', link: '/waivers', hasStates: true });
captureScreen('WaiverList', { name: 'WaiverList-guardian', login: 'guardian', link: '/waivers' });
captureScreen('WaiverList', {
  name: 'WaiverList-empty',
  login: signInToEmptyClub,
  link: '/waivers',
});
captureScreen('SignWaiver', { login: 'athlete', link: getSigningLink });
captureScreen('SignWaiver', {
  name: 'SignWaiver-signature',
  login: 'athlete',
  link: getSigningLink,
  prepare: async (page, t, account) => {
    await pressButton(page, t('waivers:read.continue'));
    await page.getByLabel(t('waivers:sign.name')).fill(account.user.name);
    await drawSignature(page);
  },
});
captureScreen('WaiverRecord', {
  login: 'athlete',
  link: '/waivers',
  prepare: page => pressButton(page, 'Liability release'),
});
captureScreen('WaiverTemplateList', {
  login: 'organizer',
  link: '/waiver-templates',
  hasStates: true,
});
captureScreen('WaiverTemplateList', {
  name: 'WaiverTemplateList-empty',
  login: signInToEmptyClub,
  link: '/waiver-templates',
});
captureScreen('WaiverTemplateDetail', { login: 'organizer', link: getTemplateLink });
captureScreen('WaiverTemplateForm', { login: 'organizer', link: '/waiver-template-form' });
captureScreen('PaperWaiver', {
  login: 'organizer',
  link: getTemplateLink,
  prepare: page => pressButton(page, 'Ida Berg'),
});
