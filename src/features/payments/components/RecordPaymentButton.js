import { useTranslation } from 'react-i18next';
import { useRecordPaymentMutation } from '../../../api';
import { Button, useAction } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { getPersonName } from '../../../utils/people';
import { useCurrentClub } from '../../clubs/hooks';

/** @param {{ payment: import('../../../api/generated/types').PaymentSummary }} props */
const RecordPaymentButton = ({ payment, payer, ...buttonProps }) => {
  const { t } = useTranslation('payments');
  const amount = formatMoney(payment.amountCents, useCurrentClub());
  const [recordPayment] = useRecordPaymentMutation();
  const [confirmRecording, isBusy] = useAction(
    () => recordPayment({ paymentId: payment.id }).unwrap(),
    {
      confirmation: {
        title: t('record.title', { amount }),
        message: t('record.message', { name: getPersonName(payer) }),
        confirmLabel: t('record.confirm'),
      },
      successMessage: t('record.done'),
    },
  );
  return (
    <Button
      label={t('record.action')}
      isBusy={isBusy}
      onPress={confirmRecording}
      {...buttonProps}
    />
  );
};

export default RecordPaymentButton;
