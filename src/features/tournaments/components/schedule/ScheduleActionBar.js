import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useClearTournamentScheduleMutation,
  usePublishTournamentScheduleMutation,
} from '../../../../api';
import {
  ActionSheet,
  BottomBar,
  Button,
  Column,
  IconButton,
  Row,
  useAction,
} from '../../../../components';

/** @param {{schedule: import('../../../../api/generated/types').TournamentSchedule}} props */
const ScheduleActionBar = ({ tournamentId, schedule }) => {
  const { t } = useTranslation('tournaments', { keyPrefix: 'schedule' });
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [publishTournamentSchedule] = usePublishTournamentScheduleMutation();
  const [clearTournamentSchedule] = useClearTournamentScheduleMutation();

  const [publishSchedule, isPublishing] = useAction(
    () => publishTournamentSchedule({ tournamentId }).unwrap(),
    {
      confirmation: {
        title: t('publishQuestion'),
        message: t('publishConsequence'),
        confirmLabel: t('publish'),
      },
      successMessage: t('published'),
    },
  );
  const [clearSchedule] = useAction(() => clearTournamentSchedule({ tournamentId }).unwrap(), {
    confirmation: {
      title: t('clearQuestion'),
      message: t('clearConsequence'),
      confirmLabel: t('clear'),
      isDestructive: true,
    },
  });
  const openForm = mode => navigation.navigate('ScheduleForm', { tournamentId, mode });
  const openMenu = () => setIsMenuOpen(true);

  const menuItems = [
    schedule.unassignedEntries.length > 0 && {
      icon: 'playlist-plus',
      title: t('extend'),
      subtitle: t('extendHint'),
      onPress: () => openForm('extend'),
    },
    {
      icon: 'refresh',
      title: t('regenerate'),
      subtitle: t('regenerateHint'),
      onPress: () => openForm('replace'),
    },
    { icon: 'delete-outline', tone: 'danger', title: t('clear'), onPress: clearSchedule },
  ].filter(Boolean);

  const renderButtons = () => {
    if (schedule.relays.length === 0) {
      return <Button icon="calendar-clock" label={t('generate')} onPress={() => openForm()} />;
    }
    if (schedule.isPublished) {
      return (
        <Button variant="secondary" icon="pencil-outline" label={t('change')} onPress={openMenu} />
      );
    }
    return (
      <Row gap="sm">
        <Column flex={1}>
          <Button label={t('publish')} isBusy={isPublishing} onPress={publishSchedule} />
        </Column>
        <IconButton icon="dots-horizontal" label={t('change')} onPress={openMenu} />
      </Row>
    );
  };

  return (
    <>
      <BottomBar>{renderButtons()}</BottomBar>
      {isMenuOpen && (
        <ActionSheet title={t('change')} actions={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
};

export default ScheduleActionBar;
