import i18n from '../../i18n';
import { formatDateTime } from '../../utils/dates';
import { getPersonName } from '../../utils/people';
import { joinDetails } from '../../utils/text';
import { isBronzeMatch, listSides } from './matches';

const FINAL_ROUND_KEYS = ['final', 'semiFinals', 'quarterFinals'];

export const formatRound = ({ round, roundCount }) =>
  i18n.t(`brackets:rounds.${FINAL_ROUND_KEYS[roundCount - round] ?? 'roundOf'}`, {
    athleteCount: 2 ** (roundCount - round + 1),
  });

export const formatMatchTitle = match =>
  isBronzeMatch(match) ? i18n.t('brackets:rounds.bronze') : formatRound(match);

/** "Final: Mira Lindqvist – Anika Rao" */
export const formatPairing = match => {
  const [nameA, nameB] = listSides(match).map(getPersonName);
  return i18n.t('brackets:pairing', { title: formatMatchTitle(match), nameA, nameB });
};

/** How a match was decided if not by its scores, or its time and lanes while it is undecided. */
export const formatMatchNote = (match, timezone) => {
  if (!match.winnerId) {
    const time = match.scheduledAt && formatDateTime(match.scheduledAt, timezone);
    return [time, joinDetails(match.laneNameA, match.laneNameB)].filter(Boolean).join('\n');
  }
  if (match.isBye || match.scoreA !== match.scoreB) {
    return '';
  }
  return i18n.t(match.scoreA === null ? 'brackets:walkover' : 'brackets:afterShootOff');
};
