import i18n from '../../i18n';
import { getFirstName } from '../../utils/people';

/** @typedef {import('../../api/generated/types').AthleteLink} AthleteLink */

export const isApproved = link => link.missingApprovals.length === 0;

/**
 * Sorts the links into the sections of the Family screen.
 * @param {AthleteLink[]} links
 */
export const groupLinks = (links, userId) => {
  const otherLinks = links.filter(link => !link.canApprove);
  const ownLinks = otherLinks.filter(link => link.follower.id === userId);
  return {
    requests: links.filter(link => link.canApprove),
    children: ownLinks.filter(link => link.isGuardian),
    following: ownLinks.filter(link => !link.isGuardian),
    followers: otherLinks.filter(link => link.follower.id !== userId),
  };
};

/**
 * Describes the link's `side`, `athlete` or `follower`, or the approvals that it lacks.
 * @param {AthleteLink} link
 */
export const describeLink = (link, side) => {
  const name = getFirstName(link.athlete.name);
  const key = isApproved(link)
    ? `relation.${side}.${link.isGuardian ? 'guardian' : 'follower'}`
    : `waiting.${link.missingApprovals.join('_')}`;
  return i18n.t(`families:${key}`, { name });
};
