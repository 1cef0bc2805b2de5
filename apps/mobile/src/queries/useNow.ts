import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { scheduleUpdate } from './updateQueue';

/** The phone's clock in epoch milliseconds, read every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const readClock = () => setNowMs(Date.now());
    const timer = setInterval(() => scheduleUpdate(readClock), intervalMs);
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
