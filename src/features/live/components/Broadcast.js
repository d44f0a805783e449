import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, LiveBadge, Rings, Row, Text } from '../../../components';
import { spacing, ThemeProvider } from '../../../theme';
import LeaderList from './LeaderList';
import StreamPanel from './StreamPanel';
import TickerRibbon from './TickerRibbon';

const RING_SIZE = 260;

/** The stream, or the leaders when there is none, above the ticker. It is dark in both themes. */
const Broadcast = ({ tournament, ticker, isTickerVisible }) => {
  const { t } = useTranslation('live');
  const isLive = ticker.status === 'running';

  return (
    <ThemeProvider mode="dark">
      <View style={styles.broadcast}>
        {tournament.streamUrl ? (
          <StreamPanel key={tournament.streamUrl} url={tournament.streamUrl} isLive={isLive} />
        ) : (
          <Card style={styles.leaders}>
            <Rings size={RING_SIZE} style={styles.rings} />
            <Row gap="sm">
              {isLive && <LiveBadge />}
              <Text variant="label" color="textMuted">
                {t('leaders')}
              </Text>
            </Row>
            <LeaderList ticker={ticker} />
          </Card>
        )}
        {isTickerVisible && <TickerRibbon ticker={ticker} seriesCount={tournament.seriesCount} />}
      </View>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  broadcast: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  leaders: { padding: spacing.lg, borderWidth: 0, borderRadius: 0 },
  rings: { top: -90, right: -70 },
});

export default Broadcast;
