import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Sheet, Text } from '../../../components';
import { useHasRole } from '../../clubs/hooks';
import BalanceEntrySheet from './BalanceEntrySheet';
import PaymentInstructions from './PaymentInstructions';

/** @param {{ account: import('../../../api/generated/types').BalanceAccount }} props */
const BalanceActions = ({ account }) => {
  const { t } = useTranslation('payments');
  const isOrganizer = useHasRole('organizer');
  const [entryKind, setEntryKind] = useState(null);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const closeHelp = () => setIsHelpOpen(false);

  if (isOrganizer) {
    return (
      <>
        <ButtonRow>
          <Button
            icon="plus"
            label={t('entryForm.top_up.action')}
            disabled={!account.canTopUp}
            onPress={() => setEntryKind('top_up')}
          />
          <Button
            variant="secondary"
            icon="minus"
            label={t('entryForm.payout.action')}
            disabled={account.balanceCents === 0}
            onPress={() => setEntryKind('payout')}
          />
        </ButtonRow>
        {entryKind && (
          <BalanceEntrySheet
            account={account}
            kind={entryKind}
            onClose={() => setEntryKind(null)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t('balance.howToTopUp')}
        onPress={() => setIsHelpOpen(true)}
      />
      {isHelpOpen && (
        <Sheet title={t('balance.howToTopUp')} onClose={closeHelp}>
          <Text color="textMuted">{t('balance.topUpHint')}</Text>
          {/* On iOS this sheet would cover the share sheet. */}
          <PaymentInstructions
            settings={account.settings}
            reference={t('balance.topUpReference', { name: account.person.name })}
            onShare={closeHelp}
          />
        </Sheet>
      )}
    </>
  );
};

export default BalanceActions;
