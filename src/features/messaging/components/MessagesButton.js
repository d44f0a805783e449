import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import useUnreadMessageCount from '../useUnreadMessageCount';

const MessagesButton = () => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const unreadCount = useUnreadMessageCount();
  return (
    <IconButton
      icon="message-outline"
      label={t('title')}
      count={unreadCount}
      onPress={() => navigation.navigate('ThreadList')}
    />
  );
};

export default MessagesButton;
