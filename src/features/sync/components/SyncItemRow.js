import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../../api/errors';
import { ListRow, Row, TextButton, useAction } from '../../../components';
import { SYNC_OPERATIONS } from '../operations';
import { deleteSyncItem, retrySyncItem } from '../syncQueue';

const SyncItemRow = ({ item }) => {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const [retryItem] = useAction(() => dispatch(retrySyncItem(item)));
  const [discardItem] = useAction(() => dispatch(deleteSyncItem(item)), {
    confirmation: {
      title: t('discard.title'),
      message: t('discard.message', { label: item.label }),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    },
  });

  return (
    <ListRow
      icon={SYNC_OPERATIONS[item.kind].icon}
      tone={item.error ? 'danger' : 'accent'}
      title={item.label}
      subtitle={item.error ? getErrorMessage(item.error) : t('waiting')}
    >
      {item.error && (
        <Row gap="lg" wrap>
          <TextButton label={t('actions.retry')} onPress={retryItem} />
          <TextButton label={t('actions.discard')} color="danger" onPress={discardItem} />
        </Row>
      )}
    </ListRow>
  );
};

export default SyncItemRow;
