import { useMemo, useState } from 'react';
import { FOCUS_PARAMS, readParams } from '../../domain/map/links.js';
import { findFocus, focusOnSet } from '../../services/register/map/focus.js';
import { usePositionStore } from '../../store/positionStore.js';
import { useRegister } from '../common/useRegister.js';
import { useList } from '../lists/useList.js';

function focusOnList({ list, places, error }) {
  if (list) return focusOnSet(list.name, places);
  if (error) return { problem: 'Your lists could not be read' };
  return list === null ? { problem: 'There is no such list on this phone' } : null;
}

/** What a map's link is about (see focus.js), with that `link`. It is null while a list is read. */
export function useMapFocus(routeParams, { isOptional = false } = {}) {
  const register = useRegister();
  const link = useMemo(() => readParams(routeParams, FOCUS_PARAMS), [routeParams]);
  // Taken once, so that "near me" does not change under the user as they walk.
  const [near] = useState(() => usePositionStore.getState().position);
  const saved = useList(link.list);
  const listed = link.list ? saved : null;
  return useMemo(() => {
    if (link.problem) return link;
    if (isOptional && Object.keys(link).length === 0) return { link };
    const focus = listed ? focusOnList(listed) : findFocus(register, link, near);
    return focus && { ...focus, link };
  }, [register, link, near, listed, isOptional]);
}
