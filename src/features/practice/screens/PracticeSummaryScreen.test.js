import { screen, userEvent } from '@testing-library/react-native';
import { buildPoint, buildPracticeSession, buildShot } from '../../../../test/fixtures/practice';
import { CLUB, USER } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import { splitIntoSeries } from '../entries';
import { toTrendPoint } from '../statistics';
import PracticeSummaryScreen from './PracticeSummaryScreen';

const FEEDBACK_ROUTE = 'POST /practice-sessions/session-1/feedback';
const COACH = { id: 'coach-1', name: 'Daniel Weber', photoUrl: null, clubId: CLUB.id };
const SESSION = buildPracticeSession({
  status: 'finished',
  series: splitIntoSeries([
    ...Array(5).fill(buildShot(10.8, { x: 0, y: -0.5 })),
    ...Array(5).fill(buildShot(10.1, { x: 2, y: -0.5 })),
  ]),
});

const renderSummary = (user = USER) =>
  renderScreen(PracticeSummaryScreen, {
    user,
    params: { sessionId: SESSION.id },
    responses: {
      'GET /practice-sessions/session-1': { session: SESSION, laneName: null, feedback: [] },
      'GET /users/user-1/practice-trend': {
        athlete: USER,
        coaches: [COACH],
        points: [buildPoint('earlier', 612), toTrendPoint(SESSION)],
      },
      [FEEDBACK_ROUTE]: {},
    },
  });

test('compares the session with the earlier ones', async () => {
  await renderSummary();

  expect(await screen.findByText('Personal best')).toBeOnTheScreen();
  expect(screen.getByText('2.5 over your average')).toBeOnTheScreen();
});

test('measures the group in millimetres', async () => {
  await renderSummary();

  expect(await screen.findByText('Group sits 1 mm right, 0.5 mm low')).toBeOnTheScreen();
  expect(screen.getByText('1 mm')).toBeOnTheScreen();
});

test('asking for feedback opens a message to the coach about this session', async () => {
  const { onNavigate } = await renderSummary();

  await userEvent.press(await screen.findByRole('button', { name: 'Ask your coach for feedback' }));

  expect(onNavigate).toHaveBeenCalledWith('NewMessage', {
    recipientId: COACH.id,
    practiceSessionId: SESSION.id,
  });
});

test('the coach sends written feedback', async () => {
  const { getRequestBodies } = await renderSummary(COACH);
  await userEvent.press(await screen.findByRole('button', { name: 'Write feedback' }));

  await userEvent.paste(screen.getByLabelText('Feedback'), 'One click left.');
  await userEvent.press(screen.getByRole('button', { name: 'Send feedback' }));

  expect(getRequestBodies(FEEDBACK_ROUTE)).toEqual([
    { id: expect.any(String), body: 'One click left.' },
  ]);
});

test('a follower can neither edit nor comment', async () => {
  await renderSummary({ ...USER, id: 'follower-1' });

  await screen.findByText('Personal best');

  expect(screen.queryByRole('button', { name: /Edit practice|feedback/ })).not.toBeOnTheScreen();
});
