import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteMessageMutation } from '../../../api';
import { ActionSheet, useAction } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useCurrentUser } from '../../auth/hooks';
import useBlockAction from '../../moderation/useBlockAction';

const MessageMenu = ({ message, onClose }) => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { id: messageId, body, sender, outboxEntry } = message;
  const isOwn = useCurrentUser().id === sender.id;
  const blockAction = useBlockAction(sender);
  const [deleteMessage] = useDeleteMessageMutation();
  const [shareText] = useAction(() => sharing.shareMessage(body));
  const [confirmDeletion] = useAction(() => deleteMessage({ messageId }).unwrap(), {
    confirmation: {
      title: t('menu.deleteTitle'),
      message: t('menu.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    },
  });

  const actions = [
    body && { icon: 'share-variant', title: t('menu.share'), onPress: shareText },
    isOwn &&
      !outboxEntry && {
        icon: 'trash-can-outline',
        tone: 'danger',
        title: t('menu.delete'),
        onPress: confirmDeletion,
      },
    !isOwn && {
      icon: 'flag-outline',
      tone: 'warning',
      title: t('moderation:report.messageTitle'),
      onPress: () => navigation.navigate('ReportContent', { messageId }),
    },
    !isOwn && blockAction,
  ];

  return <ActionSheet title={t('message')} actions={actions.filter(Boolean)} onClose={onClose} />;
};

export default MessageMenu;
