import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import useNow from '../../../utils/useNow';
import { formatRemainingTime } from '../labels';

const CLOCK_INTERVAL_MS = 30_000;
export const TONE_BY_ENTRY_STATUS = {
  confirmed: 'success',
  pending_payment: 'warning',
  waitlist: 'info',
};

/** @param {{entry: import('../../../api/generated/types').Registration}} props */
const EntryBadge = ({ entry }) => {
  const { t } = useTranslation('tournaments');
  const now = useNow(CLOCK_INTERVAL_MS);
  const isFreeOffer = entry.status === 'pending_payment' && entry.feeCents === 0;
  const label = t(`entry.statuses.${isFreeOffer ? 'freeOffer' : entry.status}`, {
    position: entry.waitlistPosition,
    time: entry.expiresAt && formatRemainingTime(entry.expiresAt, now),
  });

  return <Badge label={label} tone={TONE_BY_ENTRY_STATUS[entry.status]} />;
};

export default EntryBadge;
