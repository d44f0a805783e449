import { screen, userEvent } from '@testing-library/react-native';
import { replyWithError } from '../../../../test/createTestRuntime';
import {
  buildAvailability,
  buildBooking,
  buildGridLane,
  toInstant,
} from '../../../../test/fixtures/bookings';
import { CLUB } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import * as layout from '../grid/layout';
import BookLaneScreen from './BookLaneScreen';

const AVAILABILITY_ROUTE = 'GET /clubs/club-1/availability';

const renderGrid = ({ lanes = [buildGridLane(1)], responses, ...options } = {}) =>
  renderScreen(BookLaneScreen, {
    params: { date: '2027-03-02' },
    responses: {
      [AVAILABILITY_ROUTE]: buildAvailability({ lanes }),
      'POST /bookings': buildBooking({ status: 'held' }),
      ...responses,
    },
    ...options,
  });

const pressSlot = name => userEvent.press(screen.getByRole('checkbox', { name: new RegExp(name) }));

const pressContinue = () => userEvent.press(screen.getByRole('button', { name: 'Continue' }));

test('holds consecutive slots as one booking and opens checkout', async () => {
  const { getRequestBodies, onNavigate } = await renderGrid();

  await pressSlot('Lane 1, 18:00');
  await pressSlot('Lane 1, 18:30');
  await pressContinue();

  expect(getRequestBodies('POST /bookings')).toMatchObject([
    { laneId: 'lane-1', start: toInstant('18:00'), end: toInstant('19:00') },
  ]);
  expect(onNavigate).toHaveBeenCalledWith('Checkout', {
    purpose: 'booking',
    referenceId: 'booking-1',
  });
});

test('shows the running price in a currency without decimals', async () => {
  await renderGrid({
    club: { ...CLUB, currency: 'JPY', currencyDigits: 0 },
    lanes: [buildGridLane(1, { feeCents: 1050 })],
  });

  await pressSlot('Lane 1, 18:00, ¥1,050');
  await pressSlot('Lane 1, 18:30');

  expect(screen.getByText('¥2,100')).toBeOnTheScreen();
});

test('a selection re-renders only its own lane', async () => {
  await renderGrid({ lanes: [1, 2, 3].map(number => buildGridLane(number)) });
  const layOutLane = jest.spyOn(layout, 'listSpans');

  await pressSlot('Lane 2, 18:00');

  expect(layOutLane).toHaveBeenCalledTimes(1);
});

test('a retry sends the same booking id', async () => {
  const { getRequestBodies } = await renderGrid({
    responses: { 'POST /bookings': replyWithError(500, 'server_error') },
  });
  await pressSlot('Lane 1, 18:00');

  await pressContinue();
  await pressContinue();

  const [firstBody, secondBody] = getRequestBodies('POST /bookings');
  expect(secondBody.id).toBe(firstBody.id);
});

test('a missing waiver is listed and prevents booking', async () => {
  const reason = { code: 'waiver_unsigned', subjectId: 'waiver-1', subjectName: 'Safety rules' };
  await renderGrid({ lanes: [buildGridLane(1, { ineligibilityReasons: [reason] })] });

  await pressSlot('Lane 1, 18:00');

  expect(screen.getByRole('button', { name: 'Sign: Safety rules' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a restricted lane links to its remedy', async () => {
  const lanes = [buildGridLane(1, { ineligibilityReasons: [{ code: 'license_expired' }] })];
  const { onNavigate } = await renderGrid({ lanes });

  await userEvent.press(screen.getByRole('button', { name: /License expired/ }));

  expect(onNavigate).toHaveBeenCalledWith('LicenseForm', { userId: 'user-1' });
});

test('a guardian books for their child', async () => {
  const { getRequestBodies } = await renderGrid({
    roles: ['follower'],
    dependents: [{ id: 'child-1', name: 'Leo Martin' }],
  });

  await pressSlot('Lane 1, 18:00');
  await pressContinue();

  expect(getRequestBodies('POST /bookings')).toMatchObject([{ userId: 'child-1' }]);
});

test('opens on the next open day when the range is closed today', async () => {
  const replyByDate = ({ params }) => [
    200,
    buildAvailability(params.date === '2027-03-01' ? { slots: [] } : {}),
  ];

  await renderGrid({ params: {}, responses: { [AVAILABILITY_ROUTE]: replyByDate } });

  expect(await screen.findByRole('checkbox', { name: /Lane 1, 18:00/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Tue 2 Mar' })).toBeChecked();
});
