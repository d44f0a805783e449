import CheckoutScreen from './screens/CheckoutScreen';

export default {
  club: {
    Checkout: { screen: CheckoutScreen, linking: 'checkout/:purpose/:referenceId' },
  },
};
