import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePositionStore } from '../../store/positionStore.js';
import { usePosition } from '../nearby/usePosition.js';

/**
 * The user's position on a map, and the My position button: `seek` hands `onFound` the first fix
 * that comes, unless it is cancelled. `problem` is 'denied' or 'failed' when none will come.
 */
export function useMyPosition(onFound) {
  const { status, position, requestPosition } = usePosition({ follows: true });
  const [search, setSearch] = useState(null);
  const searches = useRef(0);

  function cancel() {
    searches.current += 1;
    setSearch(null);
  }

  async function seek() {
    if (position) return onFound(position);
    const thisSearch = (searches.current += 1);
    setSearch('seeking');
    const found = await requestPosition();
    if (!found && thisSearch === searches.current) setSearch('failed');
  }

  const hear = useEffectEvent((fix) => {
    if (!fix || !search) return;
    if (search === 'seeking') onFound(fix);
    cancel();
  });
  useEffect(() => usePositionStore.subscribe((store) => hear(store.position)), []);

  const problem = status === 'denied' ? 'denied' : 'failed';
  return {
    position,
    isSeeking: search === 'seeking',
    problem: search === 'failed' ? problem : null,
    seek,
    cancel,
  };
}
