import { screen, userEvent } from '@testing-library/react-native';
import { USER } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import HomeScreen from './HomeScreen';

const EMPTY_HOME = {
  pendingWaivers: [],
  liveTournaments: [],
  bookings: [],
  entries: [],
  assignments: [],
  followedAthletes: [],
  coachedGroups: [],
  openWork: { checklists: [] },
  setup: null,
};

const renderHome = (home, roles) =>
  renderScreen(HomeScreen, {
    roles,
    responses: { 'GET /clubs/club-1/home': { ...EMPTY_HOME, ...home } },
  });

test.each([
  [/Add your first lane/, 'LaneForm'],
  [/Create a tournament/, 'TournamentForm'],
])('a new club offers %s', async (name, expectedRoute) => {
  const { onNavigate } = await renderHome({ setup: { hasLanes: false, hasTournament: false } }, [
    'organizer',
  ]);

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, undefined);
});

test('a pending waiver leads to its signing', async () => {
  const template = { id: 'template-1', title: 'Range safety rules', version: 3 };
  const { onNavigate } = await renderHome({ pendingWaivers: [{ athleteId: USER.id, template }] });

  await userEvent.press(screen.getByRole('button', { name: 'Sign' }));

  expect(onNavigate).toHaveBeenCalledWith('SignWaiver', {
    templateId: 'template-1',
    userId: USER.id,
  });
});

test('a follower is offered an athlete to follow instead of booking', async () => {
  await renderHome({}, ['follower']);

  expect(screen.getByText('Follow an athlete')).toBeOnTheScreen();
  expect(screen.queryByText('Book a lane')).toBeNull();
});
