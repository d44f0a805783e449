import { useTranslation } from 'react-i18next';
import { useRecordRepaymentMutation } from '../../../api';
import { Button, useAction } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { getPersonName } from '../../../utils/people';
import { useCurrentClub } from '../../clubs/hooks';

/** @param {{ payment: import('../../../api/generated/types').PaymentSummary }} props */
const RecordRepaymentButton = ({ payment, payer }) => {
  const { t } = useTranslation('payments');
  const amount = formatMoney(payment.amountCents, useCurrentClub());
  const [recordRepayment] = useRecordRepaymentMutation();
  const [confirmRepayment, isBusy] = useAction(
    () => recordRepayment({ paymentId: payment.id }).unwrap(),
    {
      confirmation: {
        title: t('repay.title', { amount }),
        message: t('repay.message', { name: getPersonName(payer) }),
        confirmLabel: t('repay.confirm'),
      },
      successMessage: t('repay.done'),
    },
  );
  return <Button label={t('repay.action')} isBusy={isBusy} onPress={confirmRepayment} />;
};

export default RecordRepaymentButton;
