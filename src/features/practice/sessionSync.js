import { selectClockOffsetMs } from '../../api/connectionSlice';
import i18n from '../../i18n';
import { formatDate } from '../../utils/dates';
import { deleteSyncItem, enqueueSyncItem } from '../sync/syncQueue';
import { selectQueuedItems } from './practiceSlice';

const buildLabel = (key, { discipline, date }) =>
  i18n.t(key, { discipline: i18n.t(`disciplines.${discipline}`), date: formatDate(date) });

/** An item holds the whole session, so the queue needs only the newest one of each. */
const replaceQueuedItem = item => async (dispatch, getState) => {
  await dispatch(enqueueSyncItem(item));
  const supersededItems = selectQueuedItems(getState())
    .filter(({ args }) => args.sessionId === item.args.sessionId)
    .slice(0, -1);
  await Promise.all(supersededItems.map(superseded => dispatch(deleteSyncItem(superseded))));
};

/** Resolves once the session is in the phone's storage. */
export const saveSession = session => (dispatch, getState) => {
  const serverTime = Date.now() + selectClockOffsetMs(getState());
  // An edit must win over the version that it changes, even if the clock was set back in between.
  const previousTime = session.enteredAt ? Date.parse(session.enteredAt) : 0;
  const body = {
    ...session,
    enteredAt: new Date(Math.max(serverTime, previousTime + 1)).toISOString(),
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
  };
  return dispatch(
    replaceQueuedItem({
      kind: 'practiceSession',
      args: { sessionId: session.id, body },
      label: buildLabel('practice:sync.save', session),
    }),
  );
};

export const deleteSession = session =>
  replaceQueuedItem({
    kind: 'practiceSessionDeletion',
    args: { sessionId: session.id },
    label: buildLabel('practice:sync.delete', session),
  });
