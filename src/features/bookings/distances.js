// A lane's `distanceMeters` is null for the disciplines without a standard distance.
import i18n from '../../i18n';
import { joinDetails } from '../../utils/text';

const formatDistance = distanceMeters =>
  distanceMeters
    ? i18n.t('bookings:distance.meters', { meters: distanceMeters })
    : i18n.t('bookings:distance.other');

/** "Lane 2 · 10 m" */
export const formatLane = lane =>
  joinDetails(lane.name, lane.distanceMeters && formatDistance(lane.distanceMeters));

/** The distinct distances of `lanes` as `[{value, label}]`, the shortest first. */
export const listDistanceOptions = lanes =>
  [...new Set(lanes.map(lane => lane.distanceMeters))]
    .sort((first, second) => (first ?? Infinity) - (second ?? Infinity))
    .map(value => ({ value, label: formatDistance(value) }));

/** The lanes of `preferredDistance` or, if there are none, those of the shortest distance. */
export const filterByDistance = (lanes, preferredDistance) => {
  const options = listDistanceOptions(lanes);
  const { value } = options.find(option => option.value === preferredDistance) ?? options[0];
  return { options, distance: value, lanes: lanes.filter(lane => lane.distanceMeters === value) };
};
