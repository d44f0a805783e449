import { act, screen, userEvent } from '@testing-library/react-native';
import { replyWithError } from '../../../../test/createTestRuntime';
import { buildSheetAthlete, SCORED_TOURNAMENT } from '../../../../test/fixtures/results';
import { renderScreen } from '../../../../test/renderScreen';
import { setClockOffset } from '../../../api/connectionSlice';
import * as scoreSheet from '../scoreSheet';
import ScoreEntryScreen from './ScoreEntryScreen';

const renderScoreEntry = ({
  saveResponse = { state: 'current', standingsVersion: 2 },
  athletes = [buildSheetAthlete(7)],
  ...tournamentValues
} = {}) =>
  renderScreen(ScoreEntryScreen, {
    params: { tournamentId: 'tournament-1' },
    responses: {
      'GET /tournaments/tournament-1/score-sheet': {
        tournament: { ...SCORED_TOURNAMENT, ...tournamentValues },
        standingsVersion: 1,
        isOrganizer: true,
        athletes,
      },
      'POST /scores': saveResponse,
    },
  });

const typeScore = async text => {
  for (const key of text) {
    await userEvent.press(await screen.findByLabelText(key === '.' ? 'Decimal point' : key));
  }
};

const saveScore = async text => {
  await typeScore(text);
  await userEvent.press(await screen.findByLabelText(/^Save/));
  await act(() => jest.advanceTimersByTimeAsync(100));
};

test.each([
  ['air_rifle_10m', '109.1', 'A series is 0 to 109.0.'],
  ['air_pistol_10m', '95.5', 'A series is a whole number from 0 to 100.'],
  ['air_rifle_10m', '', 'Type the score of this series first.'],
])('in %s, refuses "%s"', async (discipline, text, expectedMessage) => {
  const { getRequestBodies } = await renderScoreEntry({ discipline });

  await saveScore(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getRequestBodies('POST /scores')).toEqual([]);
});

test('reads a fourth digit as the decimal', async () => {
  const { getRequestBodies } = await renderScoreEntry();

  await saveScore('1036');

  expect(getRequestBodies('POST /scores')).toMatchObject([
    { userId: 'athlete-7', series: 1, score: 103.6 },
  ]);
});

test('corrects enteredAt by the offset of the server clock', async () => {
  const { store, getRequestBodies } = await renderScoreEntry();
  await act(() => store.dispatch(setClockOffset(3_600_000)));

  await saveScore('9');

  expect(getRequestBodies('POST /scores')[0].enteredAt).toMatch(/^2027-03-01T13:00/);
});

test.each([
  ['Synced', undefined],
  ['Not sent yet', replyWithError(503, 'server_error')],
  ['Not accepted', replyWithError(409, 'athlete_not_entered')],
])('shows a score that the sheet does not contain as "%s"', async (label, saveResponse) => {
  await renderScoreEntry({ saveResponse });

  await saveScore('9');

  expect(screen.getByLabelText(`Series 1 · 9.0 · ${label}`)).toBeOnTheScreen();
});

test('returns to the interrupted lane after a correction of the last score', async () => {
  const athletes = [buildSheetAthlete(7), buildSheetAthlete(8)];
  const { getRequestBodies } = await renderScoreEntry({ athletes });
  await saveScore('9');

  await userEvent.press(screen.getByRole('button', { name: 'Correct' }));
  await saveScore('8');
  await saveScore('7');

  expect(getRequestBodies('POST /scores').at(-1)).toMatchObject({ userId: 'athlete-8', series: 1 });
});

test('a key press does not render the athlete card again', async () => {
  const getTotal = jest.spyOn(scoreSheet, 'getTotal');
  await renderScoreEntry();
  await typeScore('1');
  const renderCount = getTotal.mock.calls.length;

  await typeScore('04');

  expect(screen.getByText('104')).toBeOnTheScreen();
  expect(renderCount).toBeGreaterThan(0);
  expect(getTotal).toHaveBeenCalledTimes(renderCount);
});

test('keeps the display on', async () => {
  const { services } = await renderScoreEntry();

  await screen.findByText('Athlete 7');

  expect(services.keepAwake.activateKeepAwake).toHaveBeenCalled();
});

test('has no keypad once the tournament is finished', async () => {
  await renderScoreEntry({ status: 'finished' });

  expect(await screen.findByText('Scoring is closed')).toBeOnTheScreen();
});
