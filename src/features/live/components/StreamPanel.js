import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, LiveBadge, Rings, Row, Text, useAction } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { spacing, useStyles } from '../../../theme';
import openVideoLink from '../../../utils/openVideoLink';
import StreamPlayer from './StreamPlayer';

const RING_SIZE = 330;
// These hosts serve a web page, not a media file or playlist.
const VIDEO_PAGE_URL =
  /^https?:\/\/([\w-]+\.)*(youtube\.com|youtu\.be|vimeo\.com|twitch\.tv|facebook\.com|fb\.watch)([/?#]|$)/i;

const StreamPanel = ({ url, isLive }) => {
  const { t } = useTranslation('live');
  const styles = useStyles(createStyles);
  const { browser } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const [openLink] = useAction(() => openVideoLink(url, browser));
  const isVideoPage = VIDEO_PAGE_URL.test(url);

  return (
    <View style={styles.panel}>
      <Rings size={RING_SIZE} color="text" opacity={0.12} />
      {isVideoPage && <Button label={t('stream.openApp')} icon="play" onPress={openLink} />}
      {!isVideoPage && !hasFailed && <StreamPlayer url={url} onError={() => setHasFailed(true)} />}
      {hasFailed && (
        <>
          <Text role="alert" variant="bodySmall" weight="medium" align="center">
            {t('stream.failed')}
          </Text>
          <Row gap="sm" justify="center" wrap>
            <Button isCompact label={t('actions.retry')} onPress={() => setHasFailed(false)} />
            <Button isCompact variant="secondary" label={t('stream.openLink')} onPress={openLink} />
          </Row>
        </>
      )}
      {isLive && <LiveBadge style={styles.badge} />}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      aspectRatio: 16 / 9,
      overflow: 'hidden',
      padding: spacing.lg,
      backgroundColor: colors.surface,
    },
    badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  });

export default StreamPanel;
