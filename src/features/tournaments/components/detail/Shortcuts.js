import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, TileGrid } from '../../../../components';
import { useHasRole } from '../../../clubs/hooks';
import { isActive, isUpcoming } from '../../status';

const TILE_COUNT = 3;

// While the tournament runs, the bottom bar offers score entry to officials and Live to others.
const listShortcuts = (tournament, canInvite) => {
  const { isOrganizer, isOfficial, status } = tournament;
  const canOfficiate = isOfficial && isActive(tournament);
  const hasBroadcast = isActive(tournament) && (tournament.hasScores || tournament.streamUrl);
  return [
    isOrganizer && status !== 'draft' && { screen: 'EntryList', icon: 'account-group' },
    canOfficiate && { screen: 'CheckInDesk', icon: 'qrcode-scan' },
    isOrganizer && { screen: 'Logistics', icon: 'clipboard-check-outline' },
    (status === 'running' ? isOfficial : hasBroadcast) && { screen: 'Live', icon: 'broadcast' },
    canInvite &&
      tournament.isRegistrationOpen && { screen: 'NewMessage', icon: 'email-plus-outline' },
    isOfficial && isUpcoming(tournament) && { screen: 'ScoreEntry', icon: 'dialpad' },
    canOfficiate && { screen: 'ScoreImport', icon: 'table-arrow-up' },
  ].filter(Boolean);
};

/** @param {{tournament: import('../../../../api/generated/types').Tournament}} props */
const Shortcuts = ({ tournament }) => {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const canInvite = useHasRole('organizer', 'coach');
  const shortcuts = listShortcuts(tournament, canInvite).map(({ screen, icon }) => ({
    icon,
    label: t(`shortcuts.${screen}`),
    onPress: () => navigation.navigate(screen, { tournamentId: tournament.id }),
  }));
  const tiles = shortcuts.length >= TILE_COUNT ? shortcuts.slice(0, TILE_COUNT) : [];

  return (
    <>
      {tiles.length > 0 && <TileGrid tiles={tiles} />}
      <ListGroup>
        {shortcuts.slice(tiles.length).map(({ icon, label, onPress }) => (
          <ListRow key={label} icon={icon} title={label} onPress={onPress} />
        ))}
      </ListGroup>
    </>
  );
};

export default Shortcuts;
