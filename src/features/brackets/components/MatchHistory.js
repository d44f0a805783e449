import { useTranslation } from 'react-i18next';
import { useListMatchHistoryQuery } from '../../../api';
import { EmptyState, QueryList } from '../../../components';
import { formatNumber } from '../../../utils/numbers';
import { getPersonName } from '../../../utils/people';
import HistoryRow from '../../scoring/components/HistoryRow';

const MatchHistory = ({ matchId }) => {
  const { t } = useTranslation('brackets');
  const query = useListMatchHistoryQuery({ matchId });
  const formatScores = ({ scoreA, scoreB }) =>
    scoreA === null ? t('walkover') : `${formatNumber(scoreA)} : ${formatNumber(scoreB)}`;

  return (
    <QueryList
      query={query}
      renderItem={({ item }) => (
        <HistoryRow
          item={item}
          title={t('result.wonBy', { name: getPersonName(item.winner) })}
          valueText={formatScores(item)}
        />
      )}
      emptyState={<EmptyState icon="history" title={t('scoring:history.empty')} />}
    />
  );
};

export default MatchHistory;
