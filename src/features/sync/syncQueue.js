import { v4 as generateUuid } from 'uuid';
import { selectUser } from '../auth/authSlice';
import { incrementSequence, removeItem, setItems, upsertItem } from './syncQueueSlice';

// One storage key per item: a save writes one row, however long the queue is.
const KEY_PREFIX = 'syncQueue:';
const ITEM_VERSION = 1;

export const loadSyncQueue =
  () =>
  async (dispatch, getState, { storage }) => {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
    const items = Object.values(await storage.getMany(keys)).map(value => JSON.parse(value));
    dispatch(setItems(items.sort((first, second) => first.sequence - second.sequence)));
  };

export const saveSyncItem =
  item =>
  async (dispatch, getState, { storage }) => {
    await storage.setItem(KEY_PREFIX + item.id, JSON.stringify(item));
    dispatch(upsertItem(item));
  };

export const deleteSyncItem =
  item =>
  async (dispatch, getState, { storage }) => {
    await storage.removeItem(KEY_PREFIX + item.id);
    dispatch(removeItem(item.id));
  };

export const retrySyncItem = item => saveSyncItem({ ...item, error: null });

/**
 * Queues a write and resolves once it is in storage. `kind` is a key of `SYNC_OPERATIONS`, `args`
 * are its endpoint's arguments, and `label` describes the item in the list of unsent changes.
 */
export const enqueueSyncItem =
  ({ kind, args, label }) =>
  (dispatch, getState) => {
    dispatch(incrementSequence());
    const sequence = getState().syncQueue.lastSequence;
    const userId = selectUser(getState()).id;
    return dispatch(
      saveSyncItem({
        id: generateUuid(),
        version: ITEM_VERSION,
        sequence,
        userId,
        kind,
        args,
        label,
        error: null,
      }),
    );
  };
