import { useTranslation } from 'react-i18next';
import {
  useCancelTournamentMutation,
  useCloseTournamentMutation,
  useFinishTournamentMutation,
  usePublishTournamentMutation,
  useReopenRegistrationMutation,
  useReopenTournamentMutation,
  useStartTournamentMutation,
} from '../../api';
import { useAction } from '../../components';

const ICONS = {
  publish: 'send-outline',
  close: 'lock-outline',
  reopenRegistration: 'lock-open-variant-outline',
  start: 'play',
  finish: 'flag-checkered',
  reopen: 'restore',
  cancel: 'cancel',
};

const useStatusAction = (name, [sendRequest], tournamentId) => {
  const { t } = useTranslation('tournaments', { keyPrefix: `transitions.${name}` });
  const isDestructive = name === 'cancel';
  const [changeStatus, isBusy] = useAction(() => sendRequest({ tournamentId }).unwrap(), {
    confirmation: {
      title: t('question'),
      message: t('consequence'),
      confirmLabel: t('label'),
      cancelLabel: isDestructive ? t('keep') : undefined,
      isDestructive,
    },
    successMessage: t('done'),
  });
  return { label: t('label'), icon: ICONS[name], onPress: changeStatus, isBusy };
};

/** Returns the `Button` props of each status transition. Each asks for confirmation. */
const useStatusActions = tournamentId => ({
  publish: useStatusAction('publish', usePublishTournamentMutation(), tournamentId),
  close: useStatusAction('close', useCloseTournamentMutation(), tournamentId),
  reopenRegistration: useStatusAction(
    'reopenRegistration',
    useReopenRegistrationMutation(),
    tournamentId,
  ),
  start: useStatusAction('start', useStartTournamentMutation(), tournamentId),
  finish: useStatusAction('finish', useFinishTournamentMutation(), tournamentId),
  reopen: useStatusAction('reopen', useReopenTournamentMutation(), tournamentId),
  cancel: useStatusAction('cancel', useCancelTournamentMutation(), tournamentId),
});

export default useStatusActions;
