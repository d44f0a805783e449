import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import DrillFormScreen from './DrillFormScreen';

const UPDATE_ROUTE = 'PUT /drills/drill-1';
const DRILL = {
  id: 'drill-1',
  title: 'Hold',
  bodyHtml: '<p>Hold <em>very</em> still</p>',
  videoUrl: null,
  images: [],
};

const renderForm = async () => {
  const result = await renderScreen(DrillFormScreen, {
    roles: ['coach'],
    params: { drillId: DRILL.id },
    responses: { 'GET /drills/drill-1': { drill: DRILL }, [UPDATE_ROUTE]: DRILL },
  });
  await screen.findByLabelText('Instructions');
  return result;
};

const pressButton = name => userEvent.press(screen.getByRole('button', { name }));

test('edits saved instructions as text rather than HTML', async () => {
  await renderForm();

  expect(screen.getByLabelText('Instructions')).toHaveDisplayValue('Hold _very_ still');
});

test('the bold button formats the word at the cursor', async () => {
  const { getRequestBodies } = await renderForm();

  await pressButton('Bold');
  await pressButton('Save');

  expect(getRequestBodies(UPDATE_ROUTE)[0].bodyHtml).toBe(
    '<p>Hold <em>very</em> <strong>still</strong></p>',
  );
});

test('the preview shows the formatting without its markers', async () => {
  await renderForm();

  await userEvent.press(screen.getByRole('switch', { name: 'Preview' }));

  expect(screen.getByText('very')).toHaveStyle({ fontStyle: 'italic' });
});

test('refuses a video link that is not a web address', async () => {
  const { getRequestBodies } = await renderForm();

  await userEvent.paste(screen.getByLabelText('Video link (optional)'), 'ftp://example.org/a');
  await pressButton('Save');

  expect(screen.getByText('Enter a link that starts with https://.')).toBeOnTheScreen();
  expect(getRequestBodies(UPDATE_ROUTE)).toEqual([]);
});
