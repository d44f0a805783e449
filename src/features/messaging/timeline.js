import { toDate } from '../../utils/dates';

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;
// Punctuation that ends a sentence is not part of the link.
const WEB_URL = /(https?:\/\/\S*[^\s.,;:!?)'"])/i;

const getContentKind = ({ tournamentId, practiceSessionId }) =>
  (tournamentId && 'invite') || (practiceSessionId && 'practice') || 'text';

/** Gives an outbox entry the shape of a message. */
export const toOutgoingMessage = (outboxEntry, sender) => ({
  id: outboxEntry.content.id,
  kind: getContentKind(outboxEntry.content),
  body: outboxEntry.content.body,
  sentAt: outboxEntry.sentAt,
  sender,
  outboxEntry,
});

/**
 * Converts `messages`, newest first, to `{id, message, date, isDayStart, isGroupStart, isGroupEnd}`.
 * A group is a sequence of one sender's messages at most five minutes apart.
 */
export const buildTimeline = (messages, timezone) => {
  const dates = messages.map(message => toDate(message.sentAt, timezone));

  const continuesOlderMessage = index =>
    dates[index] === dates[index + 1] &&
    messages[index].sender.id === messages[index + 1].sender.id &&
    Date.parse(messages[index].sentAt) - Date.parse(messages[index + 1].sentAt) <=
      MAX_GROUP_INTERVAL_MS;

  return messages.map((message, index) => ({
    id: message.id,
    message,
    date: dates[index],
    isDayStart: dates[index] !== dates[index + 1],
    isGroupStart: !continuesOlderMessage(index),
    isGroupEnd: index === 0 || !continuesOlderMessage(index - 1),
  }));
};

/** Splits a message's text into `{text, isLink}` parts. Only http and https addresses are links. */
export const splitLinks = body =>
  body.split(WEB_URL).map((text, index) => ({ text, isLink: index % 2 === 1 }));
