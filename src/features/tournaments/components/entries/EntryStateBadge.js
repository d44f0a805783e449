import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';
import PaymentBadge from '../../../payments/components/PaymentBadge';
import EntryBadge from '../EntryBadge';

/**
 * The payment state of an entry or, until it has one, its status.
 *
 * @param {{entry: import('../../../../api/generated/types').Registration}} props
 */
const EntryStateBadge = ({ entry }) => {
  const { t } = useTranslation('tournaments');
  if (entry.payment) {
    return <PaymentBadge payment={entry.payment} />;
  }
  return entry.status === 'confirmed' ? (
    <Badge label={t('entries.noFee')} />
  ) : (
    <EntryBadge entry={entry} />
  );
};

export default EntryStateBadge;
