import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAction, useConfirmation, useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import enqueueResult from '../scoring/enqueueResult';
import { formatPairing } from './labels';
import { listDependentMatches } from './matches';

/** Returns `[saveResult({winnerId, scoreA, scoreB}), isSaving]`, which queues it and goes back. */
const useSaveMatchResult = (tournament, matches, match) => {
  const { t } = useTranslation('brackets');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { haptics } = useServices();

  const confirmReset = dependentMatches => {
    const count = dependentMatches.length;
    if (!tournament.isOrganizer) {
      showToast(t('errors.dependent_matches_decided', { count }), 'danger');
      return false;
    }
    return requestConfirmation({
      title: t('result.resetTitle', { count }),
      message: [t('result.resetMessage'), ...dependentMatches.map(formatPairing)].join('\n'),
      confirmLabel: t('result.reset'),
      isDestructive: true,
    });
  };

  return useAction(async result => {
    const dependentMatches =
      result.winnerId === match.winnerId ? [] : listDependentMatches(matches, match);
    const resetDependentMatches = dependentMatches.length > 0;
    if (resetDependentMatches && !(await confirmReset(dependentMatches))) {
      return;
    }
    const values = {
      tournamentId: tournament.id,
      matchId: match.id,
      athleteAId: match.athleteAId,
      athleteBId: match.athleteBId,
      resetDependentMatches,
      ...result,
    };
    await dispatch(enqueueResult({ kind: 'matchResult', values, label: formatPairing(match) }));
    haptics.playSuccess();
    showToast(t('saved'));
    navigation.goBack();
  });
};

export default useSaveMatchResult;
