import { GoldCard } from '../../../components';
import TournamentTitle from './TournamentTitle';

/** @param {{tournament: import('../../../api/generated/types').TournamentSummary}} props */
const TournamentHero = ({ tournament }) => (
  <GoldCard>
    <TournamentTitle tournament={tournament} />
  </GoldCard>
);

export default TournamentHero;
