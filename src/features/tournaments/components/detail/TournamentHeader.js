import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, GoldSurface, Row } from '../../../../components';
import { spacing } from '../../../../theme';
import TournamentTitle from '../TournamentTitle';
import OrganizerMenu from './OrganizerMenu';
import ShareButton from './ShareButton';

/** @param {{tournament?: import('../../../../api/generated/types').Tournament}} props */
const TournamentHeader = ({ tournament }) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <GoldSurface style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <Row justify="space-between">
        <BackButton variant="onAccent" />
        {tournament && (
          <Row gap="sm">
            {tournament.status !== 'draft' && <ShareButton tournament={tournament} />}
            {tournament.isOrganizer && <OrganizerMenu tournament={tournament} />}
          </Row>
        )}
      </Row>
      <View style={styles.title}>{tournament && <TournamentTitle tournament={tournament} />}</View>
    </GoldSurface>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.lg },
  // The height of a one-line title, so that the header does not jump when it loads.
  title: { minHeight: 79 },
});

export default TournamentHeader;
