import { getDeskRemedy, getRemedy } from './eligibility';

const buildReason = code => ({ code, subjectId: 'subject-1' });

test.each([
  ['waiver_outdated', 'Sign', 'SignWaiver', { templateId: 'subject-1' }],
  ['license_expired', 'Renew', 'LicenseForm', {}],
  ['license_pending', 'View', 'Documents', {}],
  ['certification_missing', 'Add', 'CertificationForm', { typeId: 'subject-1' }],
  ['membership_expired', 'View', 'Documents', {}],
])('the remedy of an athlete for %s is %s on %s', (code, label, screen, params) => {
  const remedy = getRemedy(buildReason(code), 'user-2');

  expect(remedy).toEqual({ label, screen, params: { userId: 'user-2', ...params } });
});

test.each([
  ['waiver_unsigned', 'Record', 'PaperWaiver', { templateId: 'subject-1' }],
  ['license_pending', 'Review', 'Documents', {}],
])('the remedy at the desk for %s is %s on %s', (code, label, screen, params) => {
  const remedy = getDeskRemedy(buildReason(code), 'user-2');

  expect(remedy).toEqual({ label, screen, params: { userId: 'user-2', ...params } });
});
