import { useTranslation } from 'react-i18next';
import { DetailRow, ListGroup, ListRow, TextButton, useAction } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/**
 * How to hand money to the club. `onShare` runs before the share sheet opens.
 *
 * @param {{ settings: import('../../../api/generated/types').PaymentSettings | null }} props
 */
const PaymentInstructions = ({ settings, reference, onShare }) => {
  const { t } = useTranslation('payments');
  const { sharing } = useServices();
  const bankDetails = [
    { label: t('bank.accountHolder'), value: settings?.accountHolder },
    { label: t('bank.account'), value: settings?.accountNumber },
    { label: t('bank.name'), value: settings?.bankName },
    { label: t('bank.reference'), value: reference },
  ].filter(detail => detail.value);

  const [shareDetails] = useAction(() => {
    onShare?.();
    return sharing.shareMessage(
      bankDetails.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    );
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="cash-register"
          title={t('instructions.desk')}
          subtitle={settings?.instructions || t('instructions.deskDefault')}
        />
      </ListGroup>
      {Boolean(settings?.accountNumber) && (
        <ListGroup>
          <ListRow
            icon="bank"
            title={t('instructions.transfer')}
            subtitle={t('instructions.transferHint')}
            trailing={<TextButton label={t('actions.share')} onPress={shareDetails} />}
          />
          {bankDetails.map(detail => (
            <DetailRow key={detail.label} {...detail} />
          ))}
        </ListGroup>
      )}
    </>
  );
};

export default PaymentInstructions;
