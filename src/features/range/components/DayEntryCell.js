import { useTranslation } from 'react-i18next';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import GridCell from '../../bookings/grid/GridCell';
import { getFrame } from '../../bookings/grid/layout';

const VARIANT_BY_KIND = {
  booking: 'booking',
  block: 'unavailable',
  relay: 'tournament',
  match: 'tournament',
};

const findFlag = ({ bookingStatus, isPaymentDue }) =>
  ['held', 'noshow'].includes(bookingStatus) ? bookingStatus : isPaymentDue && 'due';

/** @param {{entry: import('../../../api/generated/types').RangeDayEntry}} props */
const DayEntryCell = ({ laneName, entry, rows, onPress }) => {
  const { t } = useTranslation('range');
  const title = getPersonName({ name: entry.title });
  const flag = findFlag(entry);
  const detail = flag && t(`day.flags.${flag}`);
  return (
    <GridCell
      variant={flag === 'noshow' ? 'noShow' : VARIANT_BY_KIND[entry.kind]}
      frame={getFrame(rows)}
      text={title}
      detail={detail}
      aria-label={`${laneName}, ${rows[0].label}, ${joinDetails(title, detail)}`}
      onPress={onPress}
    />
  );
};

export default DayEntryCell;
