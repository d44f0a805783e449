import { screen, userEvent } from '@testing-library/react-native';
import {
  buildPracticeSession,
  buildSeriesTotals,
  buildShot,
} from '../../../../test/fixtures/practice';
import { renderScreen } from '../../../../test/renderScreen';
import { splitIntoSeries } from '../entries';
import PracticeEntryScreen from './PracticeEntryScreen';

const SAVE_ROUTE = 'PUT /practice-sessions/session-1';

const renderEntry = async values => {
  const result = await renderScreen(PracticeEntryScreen, {
    params: { sessionId: 'session-1' },
    responses: {
      'GET /practice-sessions/session-1': { session: buildPracticeSession(values) },
      [SAVE_ROUTE]: ({ data }) => [200, JSON.parse(data)],
    },
  });
  return { ...result, getSavedSession: () => result.getRequestBodies(SAVE_ROUTE).at(-1) };
};

const pressButton = label => userEvent.press(screen.getAllByLabelText(label).at(-1));

const typeScore = async text => {
  for (const key of text) {
    await pressButton(key === '.' ? 'Decimal point' : key);
  }
};

test('saves a series total with its inner tens', async () => {
  const { getSavedSession } = await renderEntry();

  await typeScore('99.5');
  await pressButton('Increase Inner tens');
  await pressButton('Save series');

  expect(getSavedSession().series).toEqual([{ score: 99.5, innerTens: 1, shots: [] }]);
});

test('refuses a series above the maximum', async () => {
  await renderEntry();

  await typeScore('110');

  expect(screen.getByRole('alert')).toHaveTextContent('A series is 0 to 109.0.');
  expect(screen.getByLabelText('Save series')).toBeDisabled();
});

test('counts a typed 10.4 as an inner ten', async () => {
  const { getSavedSession } = await renderEntry();
  await userEvent.press(screen.getByRole('tab', { name: 'Single shots' }));

  await typeScore('10.4');
  await pressButton('Save shot');

  expect(getSavedSession().series[0].shots).toEqual([buildShot(10.4, { isInnerTen: true })]);
});

test('undo removes the last shot of a resumed session', async () => {
  const { getSavedSession } = await renderEntry({
    series: splitIntoSeries([buildShot(9.8), buildShot(10.1)]),
  });

  await pressButton('Undo');

  expect(getSavedSession().series[0].shots).toEqual([buildShot(9.8)]);
});

test('corrects a series of a finished session', async () => {
  const { getSavedSession } = await renderEntry({
    status: 'finished',
    series: buildSeriesTotals(101, 102),
  });

  await pressButton('Series 1: 101.0');
  await typeScore('99');
  await pressButton('Save series');

  expect(getSavedSession()).toMatchObject({
    status: 'finished',
    series: buildSeriesTotals(99, 102),
  });
});

test('undo restores a removed series', async () => {
  const { getSavedSession } = await renderEntry({ series: buildSeriesTotals(101, 102) });
  await pressButton('Series 1: 101.0');
  await pressButton('Remove this score');

  await pressButton('Undo');

  expect(getSavedSession().series).toEqual(buildSeriesTotals(101, 102));
});

test('asks before finishing with shots left', async () => {
  const { getSavedSession } = await renderEntry({ series: buildSeriesTotals(101) });

  await pressButton('Finish practice');

  expect(screen.getByText(/You have entered 10 of 60 shots/)).toBeOnTheScreen();
  expect(getSavedSession()).toBeUndefined();
});
