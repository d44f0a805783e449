import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/ServicesContext';
import useLiveEvent from '../../services/useLiveEvent';

// Stacked screens share one socket, so only the last of them leaves the room.
const subscriberCounts = new Map();

const addSubscribers = (tournamentId, change) => {
  const count = (subscriberCounts.get(tournamentId) ?? 0) + change;
  subscriberCounts.set(tournamentId, count);
  return count;
};

/**
 * Keeps the socket in a tournament's room. `onVersion(standingsVersion)` is called after joining,
 * which is repeated on each reconnection, and for every change.
 */
const useTournamentRoom = (tournamentId, onVersion) => {
  const { liveSocket } = useServices();

  const reportChange = event =>
    event.tournamentId === tournamentId && onVersion?.(event.standingsVersion);
  useLiveEvent('score.saved', reportChange);
  useLiveEvent('standings.changed', reportChange);

  const reportJoin = useEffectEvent(({ error, standingsVersion }) => {
    if (!error) {
      onVersion?.(standingsVersion);
    }
  });

  useEffect(() => {
    const joinRoom = () =>
      liveSocket.emit('subscribe', { tournamentId }, answer => reportJoin(answer));
    addSubscribers(tournamentId, 1);
    liveSocket.on('connect', joinRoom);
    if (liveSocket.connected) {
      joinRoom();
    }
    return () => {
      liveSocket.off('connect', joinRoom);
      if (addSubscribers(tournamentId, -1) === 0 && liveSocket.connected) {
        liveSocket.emit('unsubscribe', { tournamentId });
      }
    };
  }, [liveSocket, tournamentId]);
};

export default useTournamentRoom;
