import { useState } from 'react';
import { useSelector } from 'react-redux';
import { findFirstPosition, findNextPosition, findScore, getOpenPosition } from './scoreSheet';
import { selectEntryOrder } from './scoringSlice';

/** The athlete and series that the keypad writes to, and those that follow a save. */
const useScorePosition = (athletes, seriesCount) => {
  const preferredOrder = useSelector(selectEntryOrder);
  const findAthlete = position => athletes.find(({ userId }) => userId === position?.userId);
  const getInitialPosition = () =>
    findFirstPosition(athletes, seriesCount) ?? getOpenPosition(athletes[0], seriesCount);

  const [selectedPosition, setSelectedPosition] = useState(getInitialPosition);
  // The open position that a correction of the last score interrupted.
  const [resumePosition, setResumePosition] = useState(null);
  // The selected athlete can withdraw while the screen is open.
  const position = findAthlete(selectedPosition) ? selectedPosition : getInitialPosition();
  const athlete = findAthlete(position);
  const savedScore = findScore(athlete, position.series);
  // After any other correction, the keypad returns to the same athlete's open series.
  const entryOrder = savedScore ? 'series' : preferredOrder;
  const nextPosition =
    resumePosition ?? findNextPosition(athletes, position, { seriesCount, entryOrder });

  const selectPosition = newPosition => {
    setResumePosition(null);
    setSelectedPosition(newPosition);
  };
  const startCorrection = correctedPosition => {
    setResumePosition(savedScore ? resumePosition : position);
    setSelectedPosition(correctedPosition);
  };

  return {
    position,
    athlete,
    savedScore,
    nextPosition,
    nextAthlete: findAthlete(nextPosition),
    selectPosition,
    startCorrection,
  };
};

export default useScorePosition;
