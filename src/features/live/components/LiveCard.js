import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DarkCard, Icon, LiveBadge, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import useTicker from '../useTicker';
import LeaderList from './LeaderList';

/** The leaders of a running `tournament: {id, name}`. It is dark in both themes. */
const LiveCard = ({ tournament }) => {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const { currentData: ticker, isLoading } = useTicker(tournament.id);

  return (
    <DarkCard
      hasRings
      onPress={() => navigation.navigate('Live', { tournamentId: tournament.id })}
      style={styles.card}
    >
      <Row gap="sm">
        <LiveBadge />
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.relay}>
          {ticker?.relay && t('relay', { relay: ticker.relay })}
        </Text>
        <Row gap="xs">
          <Icon name="play" size={14} color="accentText" />
          <Text variant="bodySmall" weight="bold" color="accentText">
            {t('watch')}
          </Text>
        </Row>
      </Row>
      <Text variant="figure" numberOfLines={2}>
        {tournament.name}
      </Text>
      {ticker && <LeaderList ticker={ticker} />}
      {isLoading && <View aria-busy style={styles.placeholder} />}
    </DarkCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },

  relay: { flex: 1 },
  // The height of three leaders, so that Home does not shift when they arrive.
  placeholder: { height: 96 },
});

export default LiveCard;
