const { createClub } = require('../support/accounts');
const { pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');

const signInToEmptyClub = async () => (await createClub()).organizer;

captureScreen('Documents', { login: 'athlete', link: '/documents', hasStates: true });
captureScreen('Documents', {
  name: 'Documents-empty',
  login: signInToEmptyClub,
  link: '/documents',
});
captureScreen('DocumentDetail', {
  login: 'organizer',
  link: '/documents',
  prepare: page => pressButton(page, 'NSF-'),
});
captureScreen('LicenseForm', { login: 'athlete', link: '/license-form' });
captureScreen('CertificationForm', { login: 'athlete', link: '/certification-form' });
captureScreen('VerificationQueue', {
  login: 'organizer',
  link: '/verification-queue',
  hasStates: true,
});
captureScreen('VerificationQueue', {
  name: 'VerificationQueue-viewer',
  login: 'organizer',
  link: '/verification-queue',
  prepare: (page, t) =>
    page
      .getByRole('button', { name: t('documents:file.open', { title: '' }) })
      .first()
      .click(),
});
captureScreen('VerificationQueue', {
  name: 'VerificationQueue-empty',
  login: signInToEmptyClub,
  link: '/verification-queue',
});
