import { getDisplayStatus } from './documents';

test.each([
  ['verified', '2027-03-31', 'expiring'],
  ['verified', '2027-04-01', 'verified'],
  ['verified', null, 'verified'],
  ['pending', '2027-03-02', 'pending'],
])('shows a %s document that expires on %s as %s', (status, expiresOn, expectedStatus) => {
  expect(getDisplayStatus({ status, expiresOn }, '2027-03-01')).toBe(expectedStatus);
});
