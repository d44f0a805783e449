import { v4 as generateUuid } from 'uuid';
import { selectClockOffsetMs } from '../../api/connectionSlice';
import { enqueueSyncItem } from '../sync/syncQueue';

/** Queues a `score` or `matchResult` with a new id and the estimated server time as `enteredAt`. */
const enqueueResult =
  ({ kind, values, label }) =>
  (dispatch, getState) => {
    const enteredAt = new Date(Date.now() + selectClockOffsetMs(getState())).toISOString();
    const body = { ...values, id: generateUuid(), enteredAt };
    return dispatch(enqueueSyncItem({ kind, args: { body }, label }));
  };

export default enqueueResult;
