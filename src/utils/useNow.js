import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs } from '../api/connectionSlice';

/** The server's current time in milliseconds, updated every `intervalMs`. */
const useNow = intervalMs => {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return deviceTime + clockOffsetMs;
};

export default useNow;
