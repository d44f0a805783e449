import { api } from '../../api';
import { endSession } from '../auth/session';
import { deleteSyncItem } from '../sync/syncQueue';
import { selectFailedItems, selectPendingItems } from '../sync/syncQueueSlice';

/** Deletes the account, then its data on this phone, including writes that were never sent. */
const deleteAccount = password => async (dispatch, getState) => {
  const unsentItems = [...selectPendingItems(getState()), ...selectFailedItems(getState())];
  await dispatch(
    api.endpoints.deleteAccount.initiate({ body: { password } }, { track: false }),
  ).unwrap();
  await dispatch(endSession());
  await Promise.all(unsentItems.map(item => dispatch(deleteSyncItem(item))));
};

export default deleteAccount;
