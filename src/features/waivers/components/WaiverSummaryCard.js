import { useTranslation } from 'react-i18next';
import { Column, DarkCard, IconTile, Text } from '../../../components';

const WaiverSummaryCard = ({ pendingCount }) => {
  const { t } = useTranslation('waivers');
  const isComplete = pendingCount === 0;
  return (
    <DarkCard hasRings>
      <IconTile
        icon={isComplete ? 'check-decagram' : 'draw'}
        tone={isComplete ? 'success' : 'accent'}
      />
      <Column gap="xs">
        <Text variant="title">
          {isComplete ? t('list.completeTitle') : t('list.pendingTitle', { count: pendingCount })}
        </Text>
        <Text variant="bodySmall" color="textMuted">
          {isComplete ? t('list.completeMessage') : t('list.pendingMessage')}
        </Text>
      </Column>
    </DarkCard>
  );
};

export default WaiverSummaryCard;
