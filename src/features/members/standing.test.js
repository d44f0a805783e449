import { buildStanding } from '../../../test/fixtures/members';
import { listStandingBadges } from './standing';

test.each([
  [{}, []],
  [{ expiresOn: '2027-02-28' }, ['Expired']],
  [{ expiresOn: '2027-03-01' }, ['Until 1 Mar']],
  [{ expiresOn: '2027-03-31' }, ['Until 31 Mar']],
  [{ expiresOn: '2027-04-01' }, []],
  [{ hasLogin: false, isInvited: true }, ['Invited']],
  [{ status: 'suspended', hasLogin: false }, ['Suspended', 'No login']],
])('standing %j has the badges %j on 1 March', (values, expectedLabels) => {
  const badges = listStandingBadges(buildStanding(values), '2027-03-01');

  expect(badges.map(({ label }) => label)).toEqual(expectedLabels);
});
