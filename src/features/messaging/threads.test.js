import { buildMessage, buildThread } from '../../../test/fixtures/messaging';
import { USER } from '../../../test/fixtures/session';
import { getThreadPreview, getThreadTitle } from './threads';

const GROUP = { kind: 'group', name: 'Junior squad', counterpart: null };

test.each([
  [{}, 'Daniel Weber'],
  [GROUP, 'Junior squad'],
  [{ child: { name: 'Leo Martin' } }, 'Daniel Weber & Leo Martin'],
  [{ counterpart: { name: '' } }, 'Former athlete'],
])('titles the thread %j as %j', (values, expectedTitle) => {
  expect(getThreadTitle(buildThread(values))).toBe(expectedTitle);
});

test.each([
  ['Good session.', {}, {}],
  ['You: Good session.', {}, { sender: USER }],
  ['Daniel: Invitation', GROUP, { kind: 'invite', body: '' }],
  [
    'Former athlete: Message deleted',
    GROUP,
    { sender: { id: 'user-9', name: '' }, isDeleted: true },
  ],
])('previews the last message as %j', (expectedPreview, threadValues, messageValues) => {
  const thread = buildThread({ ...threadValues, lastMessage: buildMessage(messageValues) });

  expect(getThreadPreview(thread, USER.id)).toBe(expectedPreview);
});
