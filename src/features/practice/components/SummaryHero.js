import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Badge, Card, Column, Rings, Row, Text, Touchable } from '../../../components';
import { formatScore } from '../../disciplines/scores';
import { describeGroupCenter } from '../labels';
import {
  compareWithAverage,
  listPersonalBestIds,
  listPlacedShots,
  measureGroup,
  sumSession,
} from '../statistics';
import AverageComparison from './AverageComparison';
import ShotPlot from './ShotPlot';
import ShotPlotSheet from './ShotPlotSheet';

const MAX_PLOT_SIZE = 170;
// The screen margins, the card's padding and a five-character total.
const RESERVED_WIDTH = 224;
const MIN_PLOT_SIZE = 120;
const RINGS_POSITION = { top: -40, right: -50 };

const SummaryHero = ({ session, discipline, points, isOwnSession }) => {
  const { t } = useTranslation('practice');
  const [isPlotOpen, setIsPlotOpen] = useState(false);
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const { total, shotCount } = sumSession(session);
  const shots = discipline.targetFace ? listPlacedShots(session.series) : [];
  const group = measureGroup(shots);
  const difference = compareWithAverage(session, points);

  return (
    <Card>
      {shots.length === 0 && <Rings size={220} style={RINGS_POSITION} />}
      <Row gap="sm">
        <Column flex={1} gap="xs">
          <Row>
            {session.status === 'ongoing' && <Badge tone="info" label={t('ongoing')} />}
            {listPersonalBestIds(points).includes(session.id) && (
              <Badge tone="accent" icon="star" label={t('personalBest')} />
            )}
          </Row>
          <Text
            variant={availableWidth < MIN_PLOT_SIZE ? 'display' : 'displayLarge'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatScore(total, discipline)}
          </Text>
          {difference !== null && (
            <AverageComparison
              difference={difference}
              discipline={discipline}
              isOwnSession={isOwnSession}
            />
          )}
          <Text variant="caption" color="textMuted">
            {group ? describeGroupCenter(group.center) : t('shotCount', { count: shotCount })}
          </Text>
        </Column>
        {shots.length > 0 && (
          <Touchable aria-label={t('plot.open')} onPress={() => setIsPlotOpen(true)}>
            <ShotPlot
              face={discipline.targetFace}
              shots={shots}
              size={Math.min(Math.max(availableWidth, MIN_PLOT_SIZE), MAX_PLOT_SIZE)}
            />
          </Touchable>
        )}
      </Row>
      {isPlotOpen && (
        <ShotPlotSheet
          session={session}
          discipline={discipline}
          onClose={() => setIsPlotOpen(false)}
        />
      )}
    </Card>
  );
};

export default SummaryHero;
