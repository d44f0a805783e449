import { useTranslation } from 'react-i18next';
import { useGetProductQuery } from '../../../api';
import { QueryScreen } from '../../../components';
import ProductForm from '../components/ProductForm';

const ProductFormScreen = ({ route }) => {
  const { t } = useTranslation('seller');
  const productId = route.params?.productId;
  const productQuery = useGetProductQuery({ productId }, { skip: !productId });

  if (!productId) {
    return <ProductForm />;
  }
  return (
    <QueryScreen query={productQuery} title={t('productForm.edit')}>
      {product => <ProductForm key={product.id} product={product} />}
    </QueryScreen>
  );
};

export default ProductFormScreen;
