import { screen, userEvent } from '@testing-library/react-native';
import { replyWithError } from '../../../../test/createTestRuntime';
import { buildMember, buildStanding } from '../../../../test/fixtures/members';
import { renderScreen } from '../../../../test/renderScreen';
import MemberDetailScreen from './MemberDetailScreen';

const renderMember = (member, roles, responses) =>
  renderScreen(MemberDetailScreen, {
    roles,
    params: { membershipId: member.id },
    responses: { 'GET /memberships/membership-2': member, ...responses },
  });

const pressRemove = () =>
  userEvent.press(screen.getAllByRole('button', { name: 'Remove from club' }).at(-1));

test('another member is offered neither documents, balance nor removal', async () => {
  await renderMember(buildMember({ standing: null, details: null }), ['athlete']);

  expect(await screen.findByText('Send a message')).toBeOnTheScreen();
  expect(screen.queryByText(/Documents|Balance|Remove from club/)).toBeNull();
});

test('sharing an invitation sends its link to the share sheet', async () => {
  const member = buildMember({ standing: buildStanding({ hasLogin: false }), canEditPerson: true });
  const url = 'https://example.org/open/invitations/token';
  const { services } = await renderMember(member, ['organizer'], {
    'POST /memberships/membership-2/invitations': { url },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Share link' }));

  expect(services.sharing.shareMessage).toHaveBeenCalledWith(expect.stringContaining(url));
});

test('removal names a remaining balance before it proceeds', async () => {
  await renderMember(buildMember(), ['organizer'], {
    'DELETE /memberships/membership-2': replyWithError(409, 'member_has_balance', {
      balanceCents: 1250,
    }),
  });
  await screen.findByText('Ida Berg');

  await pressRemove();
  await pressRemove();

  expect(await screen.findByText('€12.50 would remain on the balance')).toBeOnTheScreen();
});
