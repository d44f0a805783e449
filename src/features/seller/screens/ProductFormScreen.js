import { useTranslation } from 'react-i18next';
import { useGetProductQuery } from '../../../api';
import { QueryView, Screen } from '../../../components';
import ProductForm from '../components/ProductForm';

const ProductFormScreen = ({ route }) => {
  const { t } = useTranslation('seller');
  const productId = route.params?.productId;
  const productQuery = useGetProductQuery({ productId }, { skip: !productId });

  if (productId && !productQuery.currentData) {
    return (
      <Screen title={t('productForm.edit')}>
        <QueryView query={productQuery} />
      </Screen>
    );
  }
  return <ProductForm key={productId} product={productQuery.currentData} />;
};

export default ProductFormScreen;
