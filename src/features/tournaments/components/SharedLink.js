import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, CARD_PADDING, Column, QrCode, Row, useAction } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/** A link as a QR code, with a share button beside the button in `children`. */
const SharedLink = ({ title, url, message, children }) => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [shareLink] = useAction(() => sharing.shareMessage(`${message}\n${url}`));

  return (
    <Column gap="md" style={styles.link}>
      <QrCode value={url} label={title} size={132} />
      <Row gap="sm" justify="center" wrap>
        <Button
          isCompact
          icon="share-variant"
          label={t('actions.share')}
          aria-label={`${t('actions.share')}: ${title}`}
          onPress={shareLink}
        />
        {children}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  link: { padding: CARD_PADDING },
});

export default SharedLink;
