import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  BottomBar,
  Button,
  GoldCard,
  Icon,
  ScrollContent,
  SectionHeader,
} from '../../../components';
import { formatMoney } from '../../../utils/money';
import { useCurrentClub } from '../../clubs/hooks';
import PaymentInstructions from '../../payments/components/PaymentInstructions';
import PaymentReceipt from '../../payments/components/PaymentReceipt';
import TotalRow from '../../payments/components/TotalRow';
import { getPurchaseRoute } from '../../payments/purchases';
import PurchaseRow from './PurchaseRow';

const MESSAGE_KEY_BY_STATUS = { approved: 'amountDue', captured: 'amountPaid' };

/**
 * `payment` is null for a free purchase.
 *
 * @param {{ payment: import('../../../api/generated/types').PaymentDetail | null }} props
 */
const CheckoutConfirmation = ({ purchase, payment }) => {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const amount = formatMoney(purchase.amountCents, useCurrentClub());
  return (
    <>
      <ScrollContent>
        <GoldCard
          title={t(`confirmed.${purchase.purpose}`)}
          subtitle={t(MESSAGE_KEY_BY_STATUS[payment?.status] ?? 'errors.nothing_to_pay', {
            amount,
          })}
          trailing={<Icon name="check-circle" size={52} color="onAccent" />}
        />
        {payment?.status === 'approved' && (
          <>
            <SectionHeader title={t('payments:instructions.title')} />
            <PaymentInstructions settings={payment.settings} reference={payment.providerRef} />
          </>
        )}
        {payment && (
          <>
            <SectionHeader title={t('receipt')} />
            <PaymentReceipt payment={payment}>
              <PurchaseRow purchase={purchase} />
              <TotalRow cents={payment.amountCents} />
            </PaymentReceipt>
          </>
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          label={t('actions.done')}
          onPress={() => navigation.popTo(...getPurchaseRoute(purchase))}
        />
      </BottomBar>
    </>
  );
};

export default CheckoutConfirmation;
