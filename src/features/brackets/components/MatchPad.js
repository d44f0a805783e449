import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, OptionSheet, Sheet, TextButton } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { getPersonName } from '../../../utils/people';
import KeypadScreen from '../../scoring/components/KeypadScreen';
import { listSides } from '../matches';
import useSaveMatchResult from '../useSaveMatchResult';
import MatchHistory from './MatchHistory';
import MatchScoreInput from './MatchScoreInput';

const WALKOVER_SCORES = { scoreA: null, scoreB: null };

const MatchPad = ({ tournament, matches, match, subtitle }) => {
  const { t } = useTranslation('brackets');
  const { haptics } = useServices();
  const [saveResult, isSaving] = useSaveMatchResult(tournament, matches, match);
  // Scores that do not decide the match, while the official names its winner.
  const [undecidedScores, setUndecidedScores] = useState(null);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const inputRef = useRef(null);
  const pressKey = useCallback(key => inputRef.current.pressKey(key), []);
  const sides = listSides(match);

  const submitScores = () => {
    const scores = inputRef.current.readScores();
    if (!scores) {
      haptics.playError();
      return;
    }
    const [scoreA, scoreB] = scores;
    if (scoreA === scoreB) {
      setUndecidedScores({ scoreA, scoreB });
    } else {
      saveResult({
        scoreA,
        scoreB,
        winnerId: scoreA > scoreB ? match.athleteAId : match.athleteBId,
      });
    }
  };

  return (
    <KeypadScreen
      title={t('result.title')}
      subtitle={subtitle}
      actions={
        <IconButton
          icon="history"
          label={t('scoring:history.title')}
          onPress={() => setIsHistoryOpen(true)}
        />
      }
      onKeyPress={pressKey}
      saveButtonProps={{ label: t('result.save'), isBusy: isSaving, onPress: submitScores }}
    >
      <MatchScoreInput
        key={`${match.athleteAId}:${match.athleteBId}`}
        ref={inputRef}
        sides={sides}
      />
      <TextButton
        icon="account-arrow-right-outline"
        label={t('result.recordWalkover')}
        onPress={() => setUndecidedScores(WALKOVER_SCORES)}
      />
      {undecidedScores && (
        <OptionSheet
          title={t(
            undecidedScores === WALKOVER_SCORES ? 'result.walkoverWinner' : 'result.shootOffWinner',
          )}
          options={sides.map(side => ({ value: side.userId, label: getPersonName(side) }))}
          onChange={winnerId => saveResult({ ...undecidedScores, winnerId })}
          onClose={() => setUndecidedScores(null)}
        />
      )}
      {isHistoryOpen && (
        <Sheet
          title={t('scoring:history.title')}
          onClose={() => setIsHistoryOpen(false)}
          isFullHeight
        >
          <MatchHistory matchId={match.id} />
        </Sheet>
      )}
    </KeypadScreen>
  );
};

export default MatchPad;
