import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteTournamentMutation, useDuplicateTournamentMutation } from '../../../../api';
import { MenuButton, useAction } from '../../../../components';
import useStatusActions from '../../useStatusActions';

const ACTION_NAMES_BY_STATUS = {
  draft: ['edit', 'publish', 'duplicate', 'delete'],
  open: ['edit', 'close', 'start', 'duplicate', 'cancel'],
  closed: ['edit', 'reopenRegistration', 'start', 'duplicate', 'cancel'],
  running: ['edit', 'finish', 'reopenRegistration', 'duplicate', 'cancel'],
  finished: ['reopen', 'duplicate'],
  cancelled: ['duplicate'],
};
const DESTRUCTIVE_ACTION_NAMES = ['cancel', 'delete'];

/** @param {{tournament: import('../../../../api/generated/types').Tournament}} props */
const OrganizerMenu = ({ tournament }) => {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  const [duplicateTournament] = useDuplicateTournamentMutation();
  const [deleteTournament] = useDeleteTournamentMutation();
  const tournamentId = tournament.id;

  const openEditor = () => navigation.navigate('TournamentForm', { tournamentId });
  const [openDuplicate] = useAction(
    async () => {
      const draft = await duplicateTournament({ tournamentId }).unwrap();
      navigation.push('TournamentDetail', { tournamentId: draft.id });
    },
    { successMessage: t('menu.duplicated') },
  );
  const [deleteDraft] = useAction(
    async () => {
      await deleteTournament({ tournamentId }).unwrap();
      navigation.popTo('Tabs', { screen: 'Tournaments' });
    },
    {
      confirmation: {
        title: t('menu.deleteQuestion'),
        message: t('menu.deleteConsequence'),
        confirmLabel: t('menu.delete'),
        isDestructive: true,
      },
    },
  );

  const actions = {
    ...useStatusActions(tournamentId),
    edit: { label: t('editor.editTitle'), icon: 'pencil-outline', onPress: openEditor },
    duplicate: { label: t('menu.duplicate'), icon: 'content-copy', onPress: openDuplicate },
    delete: { label: t('menu.delete'), icon: 'delete-outline', onPress: deleteDraft },
  };
  const menuItems = ACTION_NAMES_BY_STATUS[tournament.status].map(name => ({
    title: actions[name].label,
    icon: actions[name].icon,
    onPress: actions[name].onPress,
    tone: DESTRUCTIVE_ACTION_NAMES.includes(name) ? 'danger' : 'accent',
  }));

  return (
    <MenuButton
      variant="onAccent"
      label={t('menu.title')}
      title={t('menu.title')}
      actions={menuItems}
    />
  );
};

export default OrganizerMenu;
