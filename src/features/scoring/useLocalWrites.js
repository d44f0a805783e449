import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectFailedItems, selectPendingItems } from '../sync/syncQueueSlice';
import { selectAcknowledgedWrites } from './scoringSlice';

const toWrites = (items, syncState) =>
  items.map(({ kind, args }) => ({ kind, body: args.body, syncState }));

/**
 * This phone's writes of one `kind` that a response with `standingsVersion` does not contain, as
 * `{body, syncState}`. A later one takes precedence. `syncState` is `failed`, `synced` or `pending`.
 */
const useLocalWrites = (kind, tournamentId, standingsVersion) => {
  const failedItems = useSelector(selectFailedItems);
  const acknowledgedWrites = useSelector(selectAcknowledgedWrites);
  const pendingItems = useSelector(selectPendingItems);

  return useMemo(() => {
    const syncedWrites = acknowledgedWrites
      .filter(write => write.standingsVersion > standingsVersion)
      .map(write => ({ ...write, syncState: 'synced' }));
    return [
      ...toWrites(failedItems, 'failed'),
      ...syncedWrites,
      ...toWrites(pendingItems, 'pending'),
    ].filter(write => write.kind === kind && write.body.tournamentId === tournamentId);
  }, [acknowledgedWrites, failedItems, kind, pendingItems, standingsVersion, tournamentId]);
};

export default useLocalWrites;
