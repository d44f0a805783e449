import { screen, userEvent } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../../test/createFakeServices';
import { createTestRuntime, replyWithError } from '../../../../test/createTestRuntime';
import { CLUB } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import { api } from '../../../api';
import { selectLocalWrites } from '../practiceSlice';
import StartPracticeScreen from './StartPracticeScreen';

const LANES_ROUTE = 'GET /clubs/club-1/practice-lanes';
const OPEN_LANE = {
  id: 'lane-1',
  name: 'Lane 1',
  discipline: 'air_pistol_10m',
  ineligibilityReasons: [],
};
const GATED_LANE = {
  ...OPEN_LANE,
  ineligibilityReasons: [
    { code: 'waiver_unsigned', subjectId: 'waiver-1', subjectName: 'Range safety rules' },
  ],
};

const getStartButton = () => screen.getByRole('button', { name: 'Start scoring' });

const chooseLane = async () => {
  await userEvent.press(await screen.findByRole('button', { name: /^Club lane/ }));
  await userEvent.press(screen.getByRole('radio', { name: /Lane 1/ }));
};

test('starts on a lane of the same distance', async () => {
  const { store } = await renderScreen(StartPracticeScreen, {
    responses: { [LANES_ROUTE]: [OPEN_LANE] },
  });
  await chooseLane();

  await userEvent.press(getStartButton());

  expect(selectLocalWrites(store.getState())).toMatchObject([
    { session: { discipline: 'air_rifle_10m', date: '2027-03-01', laneId: 'lane-1' } },
  ]);
});

test('applies no gate without a club lane', async () => {
  const { onNavigate } = await renderScreen(StartPracticeScreen, {
    responses: { [LANES_ROUTE]: [GATED_LANE] },
  });

  await userEvent.press(getStartButton());

  expect(onNavigate).toHaveBeenCalledWith('PracticeEntry', { sessionId: expect.any(String) });
});

test('applies the last known gate while the server is unreachable', async () => {
  const services = { storage: createMemoryStorage() };
  const { store } = await createTestRuntime({
    services,
    responses: { [LANES_ROUTE]: [GATED_LANE] },
  });
  await store.dispatch(api.endpoints.listPracticeLanes.initiate({ clubId: CLUB.id }));
  await renderScreen(StartPracticeScreen, {
    services,
    responses: { [LANES_ROUTE]: replyWithError(503, 'server_error') },
  });

  await chooseLane();

  expect(screen.getByText('Range safety rules')).toBeOnTheScreen();
  expect(getStartButton()).toBeDisabled();
});
