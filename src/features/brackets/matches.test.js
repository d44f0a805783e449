import { DECIDED_MATCHES, OPEN_MATCHES } from '../../../test/fixtures/results';
import { applyMatchResult } from './matches';

const SEED_4_WINS = {
  matchId: 'match-1-1',
  athleteAId: 'athlete-1',
  athleteBId: 'athlete-4',
  scoreA: 12,
  scoreB: 16,
  winnerId: 'athlete-4',
};

test('advances the winner to the final and the loser to the bronze match', () => {
  const [final, bronzeMatch] = applyMatchResult(OPEN_MATCHES, SEED_4_WINS).slice(2);

  expect(final).toMatchObject({ seedA: 4, nameA: 'Athlete 4', seedB: null });
  expect(bronzeMatch).toMatchObject({ seedA: 1, nameA: 'Athlete 1', seedB: null });
});

test('another winner reopens the next match', () => {
  const final = applyMatchResult(DECIDED_MATCHES, SEED_4_WINS)[2];

  expect(final).toMatchObject({ seedA: 4, seedB: 2, scoreA: null, winnerId: null });
});

test('a corrected score with the same winner keeps the next match', () => {
  const result = { ...SEED_4_WINS, scoreA: 18, winnerId: 'athlete-1' };

  expect(applyMatchResult(DECIDED_MATCHES, result)[2]).toEqual(DECIDED_MATCHES[2]);
});

test('ignores a result for another pairing', () => {
  const result = { ...SEED_4_WINS, athleteAId: 'athlete-9' };

  expect(applyMatchResult(OPEN_MATCHES, result)).toEqual(OPEN_MATCHES);
});
