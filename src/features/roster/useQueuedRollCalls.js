import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPendingItems } from '../sync/syncQueueSlice';

/** A group's unsent roll calls, oldest first. A sent one stays until `query` has refetched. */
const useQueuedRollCalls = (groupId, { fulfilledTimeStamp, isFetching }) => {
  const pendingItems = useSelector(selectPendingItems);
  const [retained, setRetained] = useState({ items: pendingItems, fulfilledTimeStamp });

  const hasRefetched = !isFetching && fulfilledTimeStamp !== retained.fulfilledTimeStamp;
  const items = [...new Set([...retained.items, ...pendingItems])];
  if (hasRefetched) {
    setRetained({ items: pendingItems, fulfilledTimeStamp });
  } else if (items.length > retained.items.length) {
    setRetained({ ...retained, items });
  }

  return items
    .filter(item => item.kind === 'attendance' && item.args.groupId === groupId)
    .map(item => item.args.body);
};

export default useQueuedRollCalls;
