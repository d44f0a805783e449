import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSendMessageMutation } from '../../../api';
import { getErrorMessage } from '../../../api/errors';
import { Column, Row, Text, TextButton } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { deliverMessage, discardOutboxEntry } from '../messagingSlice';

/** The state of an outbox entry. One that a restart interrupted has no request, and shows as failed. */
const DeliveryStatus = ({ entry }) => {
  const { t } = useTranslation('messaging');
  const dispatch = useDispatch();
  const [, { isLoading, error }] = useSendMessageMutation({ fixedCacheKey: entry.content.id });

  if (isLoading || entry.sequence) {
    return (
      <Text variant="caption" color="textMuted">
        {isLoading ? t('outbox.sending') : t('outbox.sent')}
      </Text>
    );
  }
  return (
    <Column align="flex-end">
      <Text role="alert" variant="caption" weight="medium" color="danger" align="right">
        {joinDetails(t('outbox.failed'), error && getErrorMessage(error))}
      </Text>
      <Row gap="lg">
        <TextButton
          color="textMuted"
          label={t('actions.discard')}
          onPress={() => dispatch(discardOutboxEntry(entry.content.id))}
        />
        <TextButton
          icon="refresh"
          label={t('actions.retry')}
          onPress={() => dispatch(deliverMessage(entry))}
        />
      </Row>
    </Column>
  );
};

export default DeliveryStatus;
