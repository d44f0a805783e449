import { useTranslation } from 'react-i18next';
import { BottomBar, Button, Column, Row, Text } from '../../../../components';
import { getPersonName } from '../../../../utils/people';

/** @param {{entry: import('../../../../api/generated/types').ScheduledEntry}} props */
const MoveBar = ({ entry, onCancel }) => {
  const { t } = useTranslation('tournaments');
  return (
    <BottomBar>
      <Row>
        <Column flex={1} aria-live="polite">
          <Text variant="subheading" numberOfLines={1}>
            {getPersonName(entry)}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('move.hint')}
          </Text>
        </Column>
        <Button isCompact variant="secondary" label={t('actions.cancel')} onPress={onCancel} />
      </Row>
    </BottomBar>
  );
};

export default MoveBar;
