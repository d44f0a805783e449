import { screen, userEvent } from '@testing-library/react-native';
import { replyWithError } from '../../../../test/createTestRuntime';
import { toInstant } from '../../../../test/fixtures/bookings';
import { renderScreen } from '../../../../test/renderScreen';
import LaneFormScreen from './LaneFormScreen';

const CREATE_ROUTE = 'POST /clubs/club-1/lanes';
const LANE = {
  id: 'lane-1',
  name: 'Lane 1',
  discipline: 'air_rifle_10m',
  feeCents: 0,
  isActive: true,
  rules: [],
};
const AFFECTED_BOOKING = {
  id: 'booking-1',
  athleteName: 'Jonas Weber',
  laneName: 'Lane 1',
  start: toInstant('18:00'),
  end: toInstant('19:00'),
};

const replyToDeletion = ({ params }) =>
  params.cancelBookings
    ? [204, '']
    : replyWithError(409, 'bookings_affected', { count: 1, bookings: [AFFECTED_BOOKING] })();

const renderForm = params =>
  renderScreen(LaneFormScreen, {
    params,
    roles: ['organizer'],
    responses: {
      'GET /clubs/club-1/lanes': [LANE],
      'GET /clubs/club-1/certification-types': [{ id: 'type-1', name: 'Smallbore' }],
      [CREATE_ROUTE]: [],
      'DELETE /lanes/lane-1': replyToDeletion,
    },
  });

const pressLastButton = name => userEvent.press(screen.getAllByRole('button', { name }).at(-1));

test('sends a fee typed with a decimal comma in cents', async () => {
  const { getRequestBodies } = await renderForm();

  await userEvent.paste(screen.getByLabelText('Fee per 30 minutes'), '4,50');
  await pressLastButton('Save');

  expect(getRequestBodies(CREATE_ROUTE)).toMatchObject([{ names: ['Lane 2'], feeCents: 450 }]);
});

test('sends the chosen rules', async () => {
  const { getRequestBodies } = await renderForm();

  await userEvent.press(screen.getByRole('switch', { name: /Licensed only/ }));
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Smallbore' }));
  await pressLastButton('Save');

  expect(getRequestBodies(CREATE_ROUTE)[0].rules).toEqual([
    { kind: 'licensed' },
    { kind: 'certification', certificationTypeId: 'type-1' },
  ]);
});

test('keeps the input when the server fails', async () => {
  const { server } = await renderForm();
  server.onPost('/clubs/club-1/lanes').networkError();

  await userEvent.paste(screen.getByLabelText('Name'), 'Finals hall');
  await pressLastButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Finals hall');
});

test.each([
  ['Cancel booking and continue', [false, true]],
  ['Back', [false]],
])(
  'deleting a booked lane and answering "%s" sends cancelBookings=%p',
  async (answer, expected) => {
    const { server } = await renderForm({ laneId: 'lane-1' });
    await pressLastButton('Delete lane');
    await pressLastButton('Delete lane');
    await screen.findByText('Jonas Weber');

    await pressLastButton(answer);

    expect(server.history.delete.map(({ params }) => params.cancelBookings)).toEqual(expected);
  },
);
