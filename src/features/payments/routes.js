import BalanceScreen from './screens/BalanceScreen';
import PaymentDetailScreen from './screens/PaymentDetailScreen';
import PaymentHistoryScreen from './screens/PaymentHistoryScreen';
import PaymentListScreen from './screens/PaymentListScreen';
import PaymentSettingsScreen from './screens/PaymentSettingsScreen';

export default {
  club: {
    Balance: { screen: BalanceScreen, linking: 'balances/:userId?' },
    PaymentHistory: { screen: PaymentHistoryScreen, linking: 'balances/:userId/payments' },
    PaymentList: { screen: PaymentListScreen, linking: 'payments' },
    PaymentDetail: { screen: PaymentDetailScreen, linking: 'payments/:paymentId' },
    PaymentSettings: { screen: PaymentSettingsScreen, linking: 'payment-settings' },
  },
};
