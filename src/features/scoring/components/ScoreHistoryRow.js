import { useTranslation } from 'react-i18next';
import { useRestoreScoreMutation } from '../../../api';
import { Row, TextButton, useAction } from '../../../components';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import HistoryRow from './HistoryRow';

/** @param {{item: import('../../../api/generated/types').ScoreHistoryItem}} props */
const ScoreHistoryRow = ({ item, formatScore, canRestore }) => {
  const { t } = useTranslation('scoring');
  const [restoreScore] = useRestoreScoreMutation();
  const name = getPersonName(item.user);
  const score = formatScore(item.score);

  const [restoreItem, isRestoring] = useAction(() => restoreScore({ scoreId: item.id }).unwrap(), {
    confirmation: {
      title: t('history.restoreTitle', { score }),
      message: t('history.restoreMessage', { name, number: item.series }),
      confirmLabel: t('history.restore'),
    },
    successMessage: t('history.restored'),
  });

  return (
    <HistoryRow
      item={item}
      title={name}
      subtitle={joinDetails(
        t('results:series', { number: item.series }),
        item.innerTens !== null && t('results:innerTenCount', { innerTens: item.innerTens }),
        item.source !== 'keypad' && t(`history.sources.${item.source}`),
      )}
      valueText={score}
    >
      {canRestore && item.state !== 'current' && (
        <Row>
          <TextButton
            icon="restore"
            label={t('history.restore')}
            disabled={isRestoring}
            onPress={restoreItem}
          />
        </Row>
      )}
    </HistoryRow>
  );
};

export default ScoreHistoryRow;
