import { useEffect, useState } from 'react';

/** The whole seconds since an instant, kept up to date. */
export function useSecondsSince(instant) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.floor((now - instant) / 1000));
}
