import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCachedAt, selectIsOnline } from '../../api/connectionSlice';
import { formatRelativeTime } from '../../utils/dates';
import Banner from '../feedback/Banner';
import Gutter from '../layout/Gutter';

/** Shows the age of a query's data while the server cannot be reached. */
const OfflineBanner = ({ query }) => {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const cachedAt = useSelector(state => selectCachedAt(state, query.requestId));
  if (isOnline && !cachedAt && !query.isError) {
    return null;
  }
  const age = formatRelativeTime(cachedAt ?? query.fulfilledTimeStamp);
  return (
    <Gutter>
      <Banner tone="warning" icon="cloud-off-outline" message={t('states.offlineAge', { age })} />
    </Gutter>
  );
};

export default OfflineBanner;
