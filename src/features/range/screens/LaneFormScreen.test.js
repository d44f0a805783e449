import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import LaneFormScreen from './LaneFormScreen';

const submitLane = async ({ name, fee }) => {
  await userEvent.paste(screen.getByLabelText('Name'), name);
  await userEvent.paste(screen.getByLabelText('Fee per 30 minutes'), fee);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
};

test('sends a fee typed with a decimal comma in cents', async () => {
  const { getRequestBodies } = await renderScreen(LaneFormScreen, {
    responses: { 'POST /lanes': { id: 'lane-1' } },
  });

  await submitLane({ name: 'Lane 1', fee: '4,50' });

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(getRequestBodies('POST /lanes')).toMatchObject([{ name: 'Lane 1', feeCents: 450 }]);
});

test('keeps the input when the server fails', async () => {
  const { server } = await renderScreen(LaneFormScreen);
  server.onPost('/lanes').networkError();

  await submitLane({ name: 'Lane 1', fee: '4' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lane 1');
});
