import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, Row, Text } from '../../../../components';
import { getPersonName } from '../../../../utils/people';
import { joinDetails } from '../../../../utils/text';
import { formatStartNumber } from '../../labels';
import { isActive } from '../../status';
import EntryBadge from '../EntryBadge';
import EntryActions from './EntryActions';
import EntryFigures from './EntryFigures';
import PendingEntryAction from './PendingEntryAction';

/** @param {{entry: import('../../../../api/generated/types').ViewerEntry}} props */
const ViewerEntryCard = ({ entry, tournament }) => {
  const { t } = useTranslation('tournaments');
  const { status } = entry;
  const canAct = entry.relation !== 'followed' && isActive(tournament);

  return (
    <Card isHighlighted>
      <Row>
        <Avatar person={entry.user} isProminent />
        <Column flex={1}>
          <Text variant="subheading">
            {entry.relation === 'own' ? t('entry.own') : getPersonName(entry.user)}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(entry.division, formatStartNumber(entry)) || entry.homeClub}
          </Text>
        </Column>
        <EntryBadge entry={entry} />
      </Row>
      {status === 'confirmed' && <EntryFigures entry={entry} tournament={tournament} />}
      {canAct && status === 'pending_payment' && <PendingEntryAction entry={entry} />}
      {canAct && status === 'waitlist' && (
        <Text variant="bodySmall" color="textMuted">
          {t('entry.waitlistHint')}
        </Text>
      )}
      {canAct && <EntryActions entry={entry} tournament={tournament} />}
    </Card>
  );
};

export default ViewerEntryCard;
