import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAction } from '../../components';
import { findNextSlot, SHOTS_PER_SERIES } from './entries';
import { saveSession } from './sessionSync';
import { sumSession } from './statistics';

/** The `{icon, label, onPress}` that finishes an ongoing session, or leaves a finished one. */
const useFinishAction = session => {
  const { t } = useTranslation('practice');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [finishSession] = useAction(
    async () => {
      await dispatch(saveSession({ ...session, status: 'finished' }));
      navigation.replace('PracticeSummary', { sessionId: session.id });
    },
    {
      confirmation: findNextSlot(session) && {
        title: t('finish.title'),
        message: t('finish.message', {
          entered: sumSession(session).shotCount,
          planned: session.seriesCount * SHOTS_PER_SERIES,
        }),
        confirmLabel: t('finish.action'),
      },
    },
  );
  return session.status === 'ongoing'
    ? { icon: 'flag-checkered', label: t('finish.action'), onPress: () => finishSession() }
    : { icon: 'check', label: t('actions.done'), onPress: () => navigation.goBack() };
};

export default useFinishAction;
