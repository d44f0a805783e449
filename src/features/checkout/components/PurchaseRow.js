import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { sumValues } from '../../../utils/arrays';
import { formatDay, formatPeriod } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useCurrentClub } from '../../clubs/hooks';
import { PURPOSE_ICONS } from '../../payments/purchases';

/** @param {{ purchase: import('../../../api/generated/types').Purchase }} props */
const PurchaseRow = ({ purchase, title = purchase.title }) => {
  const { t } = useTranslation('checkout');
  const { timezone } = useCurrentClub();
  const itemCount = sumValues(purchase.lines.map(line => line.quantity));
  return (
    <ListRow
      icon={PURPOSE_ICONS[purchase.purpose]}
      title={title}
      subtitle={joinDetails(
        purchase.startsAt && formatPeriod(purchase.startsAt, purchase.endsAt, timezone),
        purchase.startDate && formatDay(purchase.startDate, timezone),
        itemCount > 0 && t('marketplace:itemCount', { count: itemCount }),
      )}
    />
  );
};

export default PurchaseRow;
