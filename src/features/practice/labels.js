import i18n from '../../i18n';
import { formatNumber } from '../../utils/numbers';
import { formatScore } from '../disciplines/scores';

// Smaller offsets round to 0.0 mm.
const MIN_OFFSET_MM = 0.05;

export const formatMillimeters = value =>
  i18n.t('practice:millimeters', { value: formatNumber(value, { maximumFractionDigits: 1 }) });

const describeOffset = (offsetMm, positiveKey, negativeKey) =>
  Math.abs(offsetMm) >= MIN_OFFSET_MM &&
  i18n.t(`practice:group.${offsetMm > 0 ? positiveKey : negativeKey}`, {
    distance: formatMillimeters(Math.abs(offsetMm)),
  });

/** "Group sits 2 mm right, 3 mm high" */
export const describeGroupCenter = ({ x, y }) => {
  const offsets = [describeOffset(x, 'right', 'left'), describeOffset(y, 'high', 'low')]
    .filter(Boolean)
    .join(', ');
  return offsets ? i18n.t('practice:group.offset', { offsets }) : i18n.t('practice:group.centered');
};

/** An inner ten carries an asterisk, as on a result sheet. */
export const formatShot = (shot, discipline) =>
  formatScore(shot.score, discipline) + (shot.isInnerTen ? '*' : '');
