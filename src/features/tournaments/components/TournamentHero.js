import { StyleSheet } from 'react-native';
import { GoldSurface } from '../../../components';
import { radius, spacing } from '../../../theme';
import TournamentTitle from './TournamentTitle';

/** @param {{tournament: import('../../../api/generated/types').TournamentSummary}} props */
const TournamentHero = ({ tournament }) => (
  <GoldSurface ringSize={200} style={styles.hero}>
    <TournamentTitle tournament={tournament} />
  </GoldSurface>
);

const styles = StyleSheet.create({
  hero: { padding: spacing.lg, borderRadius: radius.card },
});

export default TournamentHero;
