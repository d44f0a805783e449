import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../../../components';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import ProductImage from '../../marketplace/components/ProductImage';
import SellerProductList from './SellerProductList';

const InventoryTab = ({ initialFilter }) => {
  const { t } = useTranslation('seller');
  const navigation = useNavigation();
  const renderProduct = ({ item: product }) => (
    <ListRow
      leading={<ProductImage url={product.imageUrl} size={52} />}
      title={product.title}
      subtitle={joinDetails(
        t('inventory.availableCount', { count: product.availableStock }),
        product.reservedQuantity > 0 &&
          t('inventory.reservedCount', { count: product.reservedQuantity }),
      )}
      onPress={() => navigation.navigate('Inventory', { productId: product.id })}
      trailing={
        <Text variant="figure" color={product.isLowStock ? 'warning' : 'text'} isNumeric>
          {formatNumber(product.stock)}
        </Text>
      }
    >
      {product.isLowStock && (
        <Text variant="caption" weight="semibold" color="warning">
          {t(product.availableStock === 0 ? 'marketplace:stock.none' : 'filters.low_stock')}
        </Text>
      )}
    </ListRow>
  );
  return (
    <SellerProductList
      otherFilter="low_stock"
      initialFilter={initialFilter}
      renderItem={renderProduct}
    />
  );
};

export default InventoryTab;
