import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, GoldCard, QrCode, Text } from '../../../components';
import { formatInviteCode } from '../../clubs/inviteCode';

/** @param {{club: import('../../../api/generated/types').ManagedClub}} props */
const InviteCodeCard = ({ club }) => {
  const { t } = useTranslation('members');
  return (
    <GoldCard ringSize={380}>
      <QrCode value={club.inviteUrl} label={t('invite.qrCode')} size={148} />
      <Column align="center">
        <Text variant="label" color="onAccent">
          {t('clubs:join.inviteCode')}
        </Text>
        <Text variant="display" color="onAccent" align="center" selectable style={styles.code}>
          {formatInviteCode(club.inviteCode)}
        </Text>
        <Text variant="bodySmall" weight="medium" color="onAccent" align="center">
          {t('invite.codeHint')}
        </Text>
      </Column>
    </GoldCard>
  );
};

const styles = StyleSheet.create({
  code: { fontSize: 34, letterSpacing: 2 },
});

export default InviteCodeCard;
