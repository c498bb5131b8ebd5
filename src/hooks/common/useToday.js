import { useCallback, useState } from 'react';
import { localDay } from '../../utils/days.js';
import { useOnReturn } from './useOnReturn.js';

const today = () => localDay(new Date());

/** Today on the phone's calendar, also on a screen that was left open overnight. */
export function useToday() {
  const [, setLastSeenDay] = useState(today);
  useOnReturn(useCallback(() => setLastSeenDay(today()), []));
  return today();
}
