import InventoryScreen from './screens/InventoryScreen';
import ProductFormScreen from './screens/ProductFormScreen';
import SellerDashboardScreen from './screens/SellerDashboardScreen';

export default {
  club: {
    SellerDashboard: { screen: SellerDashboardScreen, linking: 'seller' },
    ProductForm: { screen: ProductFormScreen, linking: 'seller/product-form' },
    Inventory: { screen: InventoryScreen, linking: 'inventory/:productId' },
  },
};
