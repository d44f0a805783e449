import { useDispatch } from 'react-redux';
import { api } from '../../api';
import useLiveEvent from '../../services/useLiveEvent';

/** For a whole session: keeps the thread list and the unread count current. */
const useThreadEvents = () => {
  const dispatch = useDispatch();
  useLiveEvent('thread.changed', () => dispatch(api.util.invalidateTags(['threads'])));
};

export default useThreadEvents;
