import DeskAthlete from '../components/DeskAthlete';
import DeskList from '../components/DeskList';

const CheckInDeskScreen = ({ route }) => {
  const { tournamentId, userId } = route.params ?? {};
  return userId ? (
    <DeskAthlete userId={userId} tournamentId={tournamentId} />
  ) : (
    <DeskList tournamentId={tournamentId} />
  );
};

export default CheckInDeskScreen;
