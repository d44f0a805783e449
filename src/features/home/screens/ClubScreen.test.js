import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import ClubScreen from './ClubScreen';

const OVERVIEW = {
  openWork: { checklists: [] },
  pendingWaiverCount: 0,
  balanceCents: 0,
  dueCents: 0,
  productCount: 0,
};

test.each([
  ['organizer', 1],
  ['coach', 0],
])('only an organizer is offered the club settings (%s)', async (role, expectedCount) => {
  await renderScreen(ClubScreen, {
    roles: [role],
    responses: { 'GET /clubs/club-1/overview': OVERVIEW },
  });

  await screen.findByText('Marketplace');

  expect(screen.queryAllByText('Club settings')).toHaveLength(expectedCount);
});
