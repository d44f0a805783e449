import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import ReportsScreen from './ReportsScreen';

const FIGURES = { presentCount: 3, absentCount: 1, excusedCount: 0, rate: 0.75 };

const renderAttendance = () =>
  renderScreen(ReportsScreen, {
    roles: ['coach'],
    params: { tab: 'attendance' },
    responses: {
      'GET /clubs/club-1/groups': [{ id: 'group-1', name: 'Junior squad' }],
      'GET /reports/attendance': {
        ...FIGURES,
        chart: { interval: 'week', points: [] },
        rows: [{ ...FIGURES, userId: 'user-2', name: '' }],
      },
      'GET /reports/attendance.csv': 'Athlete\r\n',
    },
  });

test('a coach has no revenue tab', async () => {
  await renderAttendance();

  expect(screen.getByRole('tab', { name: 'Attendance' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Revenue' })).toBeNull();
});

test('a deleted account shows as a former athlete', async () => {
  await renderAttendance();

  expect(await screen.findByText('Former athlete')).toBeOnTheScreen();
});

test('the CSV export has the filters of the screen', async () => {
  const { server, services } = await renderAttendance();

  await userEvent.press(await screen.findByRole('button', { name: 'Group: My groups' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Junior squad' }));
  await userEvent.press(screen.getByRole('button', { name: 'Period: 90 days' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Last month' }));
  await userEvent.press(screen.getByRole('button', { name: 'Export as CSV' }));

  expect(server.history.get.at(-1).params).toMatchObject({
    groupId: 'group-1',
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  });
  expect(services.sharing.shareTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'attendance_2027-02-01_2027-02-28.csv' }),
  );
});
