import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CountBadge, ListGroup, ListRow } from '../../../components';

/** @param {{summary?: import('../../../api/generated/types').SellerSummary}} props */
const SellerTasks = ({ summary }) => {
  const { t } = useTranslation('seller');
  const navigation = useNavigation();

  return (
    <ListGroup>
      {summary?.pendingOrderCount > 0 && (
        <ListRow
          icon="package-variant-closed"
          title={t('tasks.orders')}
          trailing={<CountBadge count={summary.pendingOrderCount} />}
          onPress={() => navigation.setParams({ tab: 'orders' })}
        />
      )}
      {summary?.lowStockCount > 0 && (
        <ListRow
          icon="alert-outline"
          tone="warning"
          title={t('filters.low_stock')}
          trailing={<CountBadge count={summary.lowStockCount} />}
          onPress={() => navigation.setParams({ tab: 'inventory', filter: 'low_stock' })}
        />
      )}
    </ListGroup>
  );
};

export default SellerTasks;
