import { useEffect, useEffectEvent } from 'react';
import { useServices } from './ServicesContext';

/** Calls `onEvent(payload)` for a socket event. `connect` also fires after each reconnection. */
const useLiveEvent = (eventName, onEvent) => {
  const { liveSocket } = useServices();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const forwardEvent = payload => handleEvent(payload);
    liveSocket.on(eventName, forwardEvent);
    return () => liveSocket.off(eventName, forwardEvent);
  }, [liveSocket, eventName]);
};

export default useLiveEvent;
