import { useCallback, useEffect, useState } from 'react';
import { usePorts } from '../hooks/contexts';
import { useAppForeground } from '../hooks/useAppForeground';
import { toLocalDay, type Day } from '../values/day';

// Polling also catches clock and time zone changes, which a timer set for midnight would miss.
const POLL_INTERVAL_MS = 10_000;

export function useCurrentDay(): Day {
  const { device } = usePorts();
  const [day, setDay] = useState(() => toLocalDay(device.getCurrentTime()));
  const refreshDay = useCallback(() => setDay(toLocalDay(device.getCurrentTime())), [device]);

  useAppForeground(refreshDay);
  useEffect(() => {
    const timer = setInterval(refreshDay, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshDay]);
  return day;
}
