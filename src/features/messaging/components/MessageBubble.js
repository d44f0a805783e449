import { StyleSheet, View } from 'react-native';
import { Text, Touchable, useAction } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { radius, useStyles } from '../../../theme';
import { getMessageSummary } from '../threads';
import { splitLinks } from '../timeline';

const MessageBubble = ({ message, isOwn, onOpenMenu }) => {
  const styles = useStyles(createStyles);
  const { browser } = useServices();
  const [openLink] = useAction(url => browser.openUrl(url));
  const color = isOwn ? 'onAccent' : 'text';

  if (message.isDeleted) {
    return (
      <View style={[styles.bubble, styles.deleted]}>
        <Text variant="bodySmall" color="textMuted">
          {getMessageSummary(message)}
        </Text>
      </View>
    );
  }

  const renderPart = ({ text, isLink }, index) =>
    isLink ? (
      <Text
        key={index}
        role="link"
        color={color}
        onPress={() => openLink(text)}
        style={styles.link}
      >
        {text}
      </Text>
    ) : (
      text
    );

  return (
    <Touchable
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      style={[styles.bubble, isOwn && styles.own]}
    >
      <Text color={color}>{splitLinks(getMessageSummary(message)).map(renderPart)}</Text>
    </Touchable>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '82%',
      paddingHorizontal: 14,
      paddingVertical: 11,
      borderRadius: radius.card,
      backgroundColor: colors.surfaceMuted,
    },
    own: { backgroundColor: colors.accent },
    deleted: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.transparent },
    link: { textDecorationLine: 'underline' },
  });

export default MessageBubble;
