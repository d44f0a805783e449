import i18n from '../../i18n';
import { joinDetails } from '../../utils/text';
import { formatStartNumber } from '../tournaments/labels';

/** "Lane 7 · Women · Bib 114" */
export const formatAthleteDetails = athlete =>
  joinDetails(athlete.laneName, athlete.division, formatStartNumber(athlete));

export const formatRelay = relayNumber =>
  relayNumber === null
    ? i18n.t('scoring:unscheduled')
    : i18n.t('tournaments:relay', { number: relayNumber });

/** Names where the keypad goes after saving, as in "Save, then Lane 8". */
export const formatSaveLabel = (athlete, nextAthlete, nextSeries) => {
  if (!nextAthlete) {
    return i18n.t('actions.save');
  }
  let target = nextAthlete.laneName ?? formatStartNumber(nextAthlete);
  if (nextAthlete.userId === athlete.userId) {
    target = i18n.t('results:series', { number: nextSeries });
  } else if (nextAthlete.relayNumber && nextAthlete.relayNumber !== athlete.relayNumber) {
    target = formatRelay(nextAthlete.relayNumber);
  }
  return i18n.t('scoring:saveThen', { target });
};
