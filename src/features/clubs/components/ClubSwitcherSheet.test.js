import { screen, userEvent } from '@testing-library/react-native';
import { buildOwnMembership, CLUB } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import ClubSwitcherSheet from './ClubSwitcherSheet';

const OTHER_CLUB = { ...CLUB, id: 'club-2', name: 'Harbour Pistol Club' };

const renderSwitcher = () =>
  renderScreen(() => <ClubSwitcherSheet onClose={jest.fn()} />, {
    responses: {
      'GET /memberships': [buildOwnMembership(), buildOwnMembership({ club: OTHER_CLUB })],
    },
  });

test('choosing a club makes it the current one', async () => {
  await renderSwitcher();

  await userEvent.press(screen.getByText(OTHER_CLUB.name));

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Harbour Pistol Club/);
});

test('joining another club opens its form', async () => {
  const { onNavigate } = await renderSwitcher();

  await userEvent.press(screen.getByText('Join a club'));

  expect(onNavigate).toHaveBeenCalledWith('JoinClub', undefined);
});
