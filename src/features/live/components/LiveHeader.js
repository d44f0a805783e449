import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCachedAt, selectClockOffsetMs } from '../../../api/connectionSlice';
import { IconButton, ScreenHeader, useAction } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { joinDetails } from '../../../utils/text';
import useNow from '../../../utils/useNow';

const SECOND_MS = 1000;
// Older data has the offline banner.
const MAX_SHOWN_AGE_SECONDS = 60;

const useAgeSeconds = ({ currentData, fulfilledTimeStamp, requestId }) => {
  const deviceTime = useNow(SECOND_MS) - useSelector(selectClockOffsetMs);
  const fetchedAt = useSelector(state => selectCachedAt(state, requestId)) ?? fulfilledTimeStamp;
  const updatedAt = Math.max(fetchedAt ?? 0, currentData?.pushedAt ?? 0);
  return Math.max(1, Math.ceil((deviceTime - updatedAt) / SECOND_MS));
};

const LiveHeader = ({ tournament, tickerQuery }) => {
  const { t } = useTranslation('live');
  const { sharing } = useServices();
  const seconds = useAgeSeconds(tickerQuery);
  const relay = tickerQuery.currentData?.relay;
  const [shareResults] = useAction(() =>
    sharing.shareMessage(t('shareMessage', { name: tournament.name, url: tournament.publicUrl })),
  );

  return (
    <ScreenHeader
      title={tournament?.name ?? t('title')}
      subtitle={joinDetails(
        relay && t('relay', { relay }),
        seconds <= MAX_SHOWN_AGE_SECONDS && t('updated', { seconds }),
      )}
      actions={
        tournament?.publicUrl ? (
          <IconButton icon="share-variant" label={t('actions.share')} onPress={shareResults} />
        ) : null
      }
    />
  );
};

export default LiveHeader;
