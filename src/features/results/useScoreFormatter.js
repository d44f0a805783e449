import { useDiscipline } from '../disciplines/hooks';
import { formatScore } from '../disciplines/scores';

// Until the disciplines have loaded, a decimal hides no digit of any score.
const FALLBACK_DISCIPLINE = { isDecimal: true };

/** Returns `score => text` for the discipline with this key. */
const useScoreFormatter = disciplineKey => {
  const discipline = useDiscipline(disciplineKey) ?? FALLBACK_DISCIPLINE;
  return score => formatScore(score, discipline);
};

export default useScoreFormatter;
