import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetThreadMutedMutation } from '../../../api';
import { Avatar, ListRow, MenuButton, Sheet, useAction, VirtualList } from '../../../components';
import { getPersonName } from '../../../utils/people';
import useBlockAction from '../../moderation/useBlockAction';
import useUnblockAction from '../../moderation/useUnblockAction';
import { getThreadTitle } from '../threads';

const renderParticipant = ({ item }) => (
  <ListRow leading={<Avatar person={item} />} title={getPersonName(item)} />
);

/** @param {{thread: import('../../../api/generated/types').ThreadDetail}} props */
const ThreadMenu = ({ thread }) => {
  const { t } = useTranslation('messaging');
  const { id: threadId, isMuted, counterpart, isCounterpartBlocked, participants } = thread;
  const [isListOpen, setIsListOpen] = useState(false);
  const [setThreadMuted] = useSetThreadMutedMutation();
  const blockAction = useBlockAction(counterpart);
  const unblockAction = useUnblockAction(counterpart);
  const [toggleMute] = useAction(
    () => setThreadMuted({ threadId, body: { isMuted: !isMuted } }).unwrap(),
    { successMessage: isMuted ? t('menu.unmuted') : t('list.muted') },
  );

  const actions = [
    participants.length > 2 && {
      icon: 'account-group-outline',
      title: t('menu.participants'),
      onPress: () => setIsListOpen(true),
    },
    isMuted
      ? { icon: 'bell-outline', title: t('menu.unmute'), onPress: toggleMute }
      : {
          icon: 'bell-off-outline',
          title: t('menu.mute'),
          subtitle: t('menu.muteHint'),
          onPress: toggleMute,
        },
    counterpart && (isCounterpartBlocked ? unblockAction : blockAction),
  ];

  return (
    <>
      <MenuButton title={getThreadTitle(thread)} actions={actions} />
      {isListOpen && (
        <Sheet title={t('menu.participants')} onClose={() => setIsListOpen(false)} isFullHeight>
          <VirtualList items={participants} renderItem={renderParticipant} />
        </Sheet>
      )}
    </>
  );
};

export default ThreadMenu;
