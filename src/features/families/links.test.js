import { buildPerson } from '../../../test/fixtures/members';
import { describeLink, groupLinks } from './links';

const VIEWER = buildPerson('user-1', 'Claire Martin');
const OTHER_PERSON = buildPerson('user-3', 'Henri Martin');

const buildLink = values => ({
  follower: VIEWER,
  athlete: buildPerson('user-2', 'Leo Martin'),
  isGuardian: false,
  missingApprovals: [],
  canApprove: false,
  ...values,
});

test.each([
  ['children', { isGuardian: true }],
  ['following', {}],
  ['followers', { follower: OTHER_PERSON }],
  ['requests', { follower: OTHER_PERSON, canApprove: true }],
])('a link appears only under %s', (expectedSection, values) => {
  const sections = groupLinks([buildLink(values)], VIEWER.id);

  expect(Object.keys(sections).filter(key => sections[key].length > 0)).toEqual([expectedSection]);
});

test.each([
  [{ isGuardian: true }, 'Guardian of Leo'],
  [{ missingApprovals: ['guardian'] }, 'Waiting for a guardian of Leo'],
  [{ missingApprovals: ['organizer', 'athlete'] }, 'Waiting for Leo and an organizer'],
])('link %j is described as "%s"', (values, expectedText) => {
  expect(describeLink(buildLink(values), 'follower')).toBe(expectedText);
});
