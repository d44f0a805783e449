import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner, useAction, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { getPersonName } from '../../../utils/people';
import { joinDetails } from '../../../utils/text';
import useScoreFormatter from '../../results/useScoreFormatter';
import enqueueResult from '../enqueueResult';
import { formatRelay, formatSaveLabel } from '../labels';
import { getOpenPosition } from '../scoreSheet';
import useScorePosition from '../useScorePosition';
import AthletePickerSheet from './AthletePickerSheet';
import AthleteScoreCard from './AthleteScoreCard';
import KeypadScreen from './KeypadScreen';
import ScoreEntryMenu from './ScoreEntryMenu';
import SeriesInput from './SeriesInput';

const COMPACT_SCREEN_HEIGHT = 800;

/** Score entry for `athletes`, of whom there is at least one. */
const ScorePad = ({ tournament, athletes, discipline }) => {
  const { seriesCount } = tournament;
  const { t } = useTranslation('scoring');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { haptics } = useServices();
  const formatScore = useScoreFormatter(discipline.key);
  const isCompact = useWindowDimensions().height < COMPACT_SCREEN_HEIGHT;
  const {
    position,
    athlete,
    savedScore,
    nextPosition,
    nextAthlete,
    selectPosition,
    startCorrection,
  } = useScorePosition(athletes, seriesCount);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [lastSave, setLastSave] = useState(null);
  const inputRef = useRef(null);
  const pressKey = useCallback(key => inputRef.current.pressKey(key), []);

  const [saveScore, isSaving] = useAction(async () => {
    const value = inputRef.current.readValue();
    if (!value) {
      haptics.playError();
      return;
    }
    const label = joinDetails(
      getPersonName(athlete),
      t('results:series', { number: position.series }),
      formatScore(value.score),
    );
    const values = { tournamentId: tournament.id, ...position, ...value };
    await dispatch(enqueueResult({ kind: 'score', values, label }));
    haptics.playSuccess();
    setLastSave({ position, label });
    if (nextPosition) {
      selectPosition(nextPosition);
    } else {
      showToast(t('complete'));
    }
  });

  const selectAthlete = selectedAthlete => {
    setIsPickerOpen(false);
    selectPosition(getOpenPosition(selectedAthlete, seriesCount));
  };

  return (
    <KeypadScreen
      title={t('title')}
      subtitle={joinDetails(
        athlete.relayNumber && formatRelay(athlete.relayNumber),
        tournament.name,
      )}
      isCompact={isCompact}
      actions={<ScoreEntryMenu tournament={tournament} athlete={athlete} />}
      onKeyPress={pressKey}
      saveButtonProps={{
        label: formatSaveLabel(athlete, nextAthlete, nextPosition?.series),
        trailingIcon: nextPosition && 'arrow-right',
        isBusy: isSaving,
        onPress: saveScore,
      }}
    >
      <AthleteScoreCard
        athlete={athlete}
        seriesCount={seriesCount}
        selectedSeries={position.series}
        formatScore={formatScore}
        isCompact={isCompact}
        onSelectSeries={series => selectPosition({ userId: athlete.userId, series })}
        onChangeAthlete={() => setIsPickerOpen(true)}
      />
      <SeriesInput
        key={`${position.userId}:${position.series}:${lastSave?.label}`}
        ref={inputRef}
        series={position.series}
        savedScore={savedScore}
        discipline={discipline}
        isCompact={isCompact}
      />
      {lastSave && !isCompact && (
        <Banner
          tone="neutral"
          icon="check"
          message={lastSave.label}
          actionLabel={t('correct')}
          onAction={() => startCorrection(lastSave.position)}
        />
      )}
      {isPickerOpen && (
        <AthletePickerSheet
          athletes={athletes}
          initialRelayNumber={athlete.relayNumber}
          seriesCount={seriesCount}
          formatScore={formatScore}
          onSelect={selectAthlete}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </KeypadScreen>
  );
};

export default ScorePad;
