import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { replyWithError } from '../../../../test/createTestRuntime';
import { buildMessage, buildThread } from '../../../../test/fixtures/messaging';
import { USER } from '../../../../test/fixtures/session';
import { renderScreen } from '../../../../test/renderScreen';
import ThreadScreen from './ThreadScreen';

const SEND_ROUTE = 'POST /threads/thread-1/messages';

const renderThread = ({ thread, messages = [buildMessage()], params, responses } = {}) =>
  renderScreen(ThreadScreen, {
    params: { threadId: 'thread-1', ...params },
    responses: {
      'GET /threads/thread-1': buildThread(thread),
      'GET /threads/thread-1/messages': () => [200, { items: messages, nextCursor: null }],
      'PUT /threads/thread-1/read': null,
      [SEND_ROUTE]: replyWithError(503, 'server_error'),
      ...responses,
    },
  });

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

const submitMessage = async text => {
  await userEvent.paste(await screen.findByLabelText('Message'), text);
  await pressButton('Send');
};

test('marks the newest message as read', async () => {
  const { getRequestBodies } = await renderThread({ messages: [buildMessage({ sequence: 7 })] });

  await waitFor(() =>
    expect(getRequestBodies('PUT /threads/thread-1/read')).toEqual([{ sequence: 7 }]),
  );
});

test('shows a message that arrives live', async () => {
  const messages = [];
  const { services } = await renderThread({ messages });

  messages.push(buildMessage({ body: 'Relay 2 starts early.' }));
  act(() => services.liveSocket.receiveEvent('thread.changed', { threadId: 'thread-1' }));

  expect(await screen.findByText('Relay 2 starts early.')).toBeOnTheScreen();
});

test('keeps the text of a failed send', async () => {
  await renderThread();

  await submitMessage('On my way');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not sent/);
  expect(screen.getByText('On my way')).toBeOnTheScreen();
});

test('retries a failed send with the same id', async () => {
  const { getRequestBodies } = await renderThread();
  await submitMessage('On my way');

  await pressButton('Retry');

  const [firstBody] = getRequestBodies(SEND_ROUTE);
  await waitFor(() => expect(getRequestBodies(SEND_ROUTE)).toEqual([firstBody, firstBody]));
});

test('shows a message once when only the response to its send was lost', async () => {
  const messages = [];
  const storeAndFail = ({ data }) => {
    messages.push(buildMessage({ ...JSON.parse(data), sender: USER }));
    return [504, {}];
  };
  await renderThread({ messages, responses: { [SEND_ROUTE]: storeAndFail } });

  await submitMessage('On my way');

  expect(await screen.findByText('11:00')).toBeOnTheScreen();
  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

test('attaches the practice session to the first message only', async () => {
  const { getRequestBodies } = await renderThread({ params: { practiceSessionId: 'session-1' } });

  await submitMessage('Can you take a look?');
  await submitMessage('No rush');

  const sessionIds = getRequestBodies(SEND_ROUTE).map(body => body.practiceSessionId);
  expect(sessionIds).toEqual(['session-1', undefined]);
});

test('deletes an own message after confirmation', async () => {
  const { getRequestBodies } = await renderThread({
    messages: [buildMessage({ sender: USER })],
    responses: { 'DELETE /messages/message-1': null },
  });

  await pressButton('Good session.');
  await pressButton(/Delete message/);
  await pressButton('Delete');

  await waitFor(() => expect(getRequestBodies('DELETE /messages/message-1')).toHaveLength(1));
});

test('blocks the sender of a message after confirmation', async () => {
  await renderThread({ responses: { 'PUT /blocked-people/coach-1': null } });

  await pressButton('Good session.');
  await pressButton(/Block Daniel Weber/);
  await pressButton('Block');

  expect(await screen.findByText('Blocked')).toBeOnTheScreen();
});

test('replaces the composer with the reason why the user cannot write', async () => {
  await renderThread({ thread: { writeRestriction: 'guardian_required' } });

  expect(await screen.findByText(/need a linked guardian/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
