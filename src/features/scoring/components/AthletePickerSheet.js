import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipBar,
  Column,
  EmptyState,
  Gutter,
  ListRow,
  Row,
  SearchInput,
  Sheet,
  Text,
  VirtualList,
} from '../../../components';
import { getPersonName } from '../../../utils/people';
import ResultStatusBadge from '../../results/components/ResultStatusBadge';
import { matchesSearch } from '../../tournaments/athleteSearch';
import { formatAthleteDetails, formatRelay } from '../labels';
import { getTotal } from '../scoreSheet';
import LaneTile from './LaneTile';
import SyncStateIcon from './SyncStateIcon';

const getSyncState = ({ scores }) =>
  ['failed', 'pending'].find(state => scores.some(score => score.syncState === state)) ?? 'synced';

/** Lists the athletes of one relay with their progress; a search covers every relay. */
const AthletePickerSheet = ({
  athletes,
  initialRelayNumber,
  seriesCount,
  formatScore,
  onSelect,
  onClose,
}) => {
  const { t } = useTranslation('scoring');
  const [relayNumber, setRelayNumber] = useState(initialRelayNumber);
  const [search, setSearch] = useState('');
  const relayNumbers = [...new Set(athletes.map(athlete => athlete.relayNumber))];

  const renderAthlete = ({ item: athlete }) => (
    <ListRow
      leading={<LaneTile athlete={athlete} />}
      title={getPersonName(athlete)}
      subtitle={formatAthleteDetails(athlete)}
      onPress={() => onSelect(athlete)}
      trailing={
        <Column align="flex-end">
          <Row gap="xs">
            <ResultStatusBadge status={athlete.status} />
            <Text variant="subheading" isNumeric>
              {formatScore(getTotal(athlete))}
            </Text>
          </Row>
          <Row gap="xs">
            {athlete.scores.length > 0 && (
              <SyncStateIcon syncState={getSyncState(athlete)} size={14} />
            )}
            <Text variant="caption" color="textMuted" isNumeric>
              {t('results:progress', { completedCount: athlete.scores.length, seriesCount })}
            </Text>
          </Row>
        </Column>
      }
    />
  );

  return (
    <Sheet title={t('chooseAthlete')} onClose={onClose} isFullHeight>
      <Gutter>
        <SearchInput placeholder={t('searchPlaceholder')} onSearch={setSearch} />
      </Gutter>
      {relayNumbers.length > 1 && !search && (
        <ChipBar
          options={relayNumbers.map(number => ({ value: number, label: formatRelay(number) }))}
          value={relayNumber}
          onChange={setRelayNumber}
        />
      )}
      <VirtualList
        items={athletes.filter(athlete =>
          search ? matchesSearch(athlete, search) : athlete.relayNumber === relayNumber,
        )}
        keyExtractor={athlete => athlete.userId}
        renderItem={renderAthlete}
        emptyState={<EmptyState icon="magnify" title={t('states.noMatches')} />}
      />
    </Sheet>
  );
};

export default AthletePickerSheet;
