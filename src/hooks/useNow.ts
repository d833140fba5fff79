import { useEffect, useState } from 'react';

import { useAppModel } from './useAppModel';

const MINUTE_MS = 60_000;

/** Returns the time, renewed at the start of each minute and whenever the app gains focus. */
export function useNow(): Date {
  const { lifecycle } = useAppModel().services;
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    const unsubscribe = lifecycle.subscribe((state) => {
      if (state === 'focused') setNow(new Date());
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [lifecycle, now]);

  return now;
}
