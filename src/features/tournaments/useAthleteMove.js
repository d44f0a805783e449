import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveScheduledAthleteMutation } from '../../api';
import { useAction } from '../../components';

/** Moves an athlete with two selections of schedule rows: first the athlete, then the lane. */
const useAthleteMove = (tournamentId, isPublished) => {
  const { t } = useTranslation('tournaments');
  const [source, setSource] = useState(null);
  const [moveScheduledAthlete] = useMoveScheduledAthleteMutation();
  const cancelMove = () => setSource(null);

  const [moveAthlete, isMoving] = useAction(
    async target => {
      const body = { registrationId: source.entry.id, assignmentId: target.id };
      await moveScheduledAthlete({ tournamentId, body }).unwrap();
      setSource(null);
    },
    {
      confirmation: isPublished && {
        title: t('move.question'),
        message: t('move.consequence'),
        confirmLabel: t('move.confirm'),
      },
      successMessage: t('move.done'),
    },
  );

  const selectRow = row => {
    if (!source) {
      setSource(row);
    } else if (source.id === row.id) {
      cancelMove();
    } else if (!isMoving) {
      moveAthlete(row);
    }
  };
  const canSelectRow = row => Boolean(source ? row.laneName : row.entry);

  return { source, selectRow, canSelectRow, cancelMove };
};

export default useAthleteMove;
