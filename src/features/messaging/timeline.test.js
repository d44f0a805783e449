import { buildMessage } from '../../../test/fixtures/messaging';
import { USER } from '../../../test/fixtures/session';
import { buildTimeline, splitLinks } from './timeline';

const OLDER_MESSAGE = buildMessage({ sentAt: '2027-03-01T22:58:00Z' });

test.each([
  ['five minutes later', { sentAt: '2027-03-01T23:03:00Z' }, false],
  ['six minutes later', { sentAt: '2027-03-01T23:04:00Z' }, true],
  ['from another sender', { sentAt: '2027-03-01T22:59:00Z', sender: USER }, true],
])('groups a message %s', (_, values, expectedBoundary) => {
  const [newerItem, olderItem] = buildTimeline([buildMessage(values), OLDER_MESSAGE], 'UTC');

  expect([olderItem.isGroupEnd, newerItem.isGroupStart]).toEqual([
    expectedBoundary,
    expectedBoundary,
  ]);
});

test.each([
  ['UTC', [false, true]],
  ['Europe/Berlin', [true, true]],
])('starts days at midnight in %s', (timezone, expectedDayStarts) => {
  const messages = [buildMessage({ sentAt: '2027-03-01T23:01:00Z' }), OLDER_MESSAGE];

  expect(buildTimeline(messages, timezone).map(item => item.isDayStart)).toEqual(expectedDayStarts);
});

test.each([
  ['See https://example.org/list?relay=2.', ['https://example.org/list?relay=2']],
  ['(http://example.org) or https://example.com', ['http://example.org', 'https://example.com']],
  ['tenring://settings or ftp://example.org', []],
])('finds the web links of %j', (body, expectedLinks) => {
  const links = splitLinks(body).filter(part => part.isLink);

  expect(links.map(link => link.text)).toEqual(expectedLinks);
});
