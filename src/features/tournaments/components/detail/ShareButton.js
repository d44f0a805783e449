import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, useAction } from '../../../../components';
import { useServices } from '../../../../services/ServicesContext';

/** @param {{tournament: import('../../../../api/generated/types').Tournament}} props */
const ShareButton = ({ tournament }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const [shareLink] = useAction(() =>
    sharing.shareMessage(`${tournament.name}\n${tournament.publicUrl ?? tournament.memberUrl}`),
  );
  const openSharing = () =>
    navigation.navigate('TournamentSharing', { tournamentId: tournament.id });

  return (
    <IconButton
      variant="onAccent"
      icon="share-variant"
      label={t('actions.share')}
      onPress={tournament.isOrganizer ? openSharing : shareLink}
    />
  );
};

export default ShareButton;
