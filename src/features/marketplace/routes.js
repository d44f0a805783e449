import CartScreen from './screens/CartScreen';
import MarketplaceScreen from './screens/MarketplaceScreen';
import OrderDetailScreen from './screens/OrderDetailScreen';
import OrderListScreen from './screens/OrderListScreen';
import ProductDetailScreen from './screens/ProductDetailScreen';

export default {
  club: {
    Marketplace: { screen: MarketplaceScreen, linking: 'marketplace' },
    ProductDetail: { screen: ProductDetailScreen, linking: 'products/:productId' },
    Cart: { screen: CartScreen, linking: 'cart' },
    OrderList: { screen: OrderListScreen, linking: 'orders' },
    OrderDetail: { screen: OrderDetailScreen, linking: 'orders/:orderId' },
  },
};
