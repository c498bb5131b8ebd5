import { useMemo, useState } from 'react';
import { FOCUS_PARAMS, readParams } from '../../domain/map/links.js';
import { findFocus, focusOnSet } from '../../services/register/map/focus.js';
import { usePositionStore } from '../../store/positionStore.js';
import { useRegister } from '../common/useRegister.js';
import { useFilters } from '../filters/useFilters.js';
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
  const { filters } = useFilters();
  // Taken once, so that the focus does not change as the user walks or tries a filter.
  const [atOpening] = useState(() => ({ near: usePositionStore.getState().position, filters }));
  const saved = useList(link.list);
  const listed = link.list ? saved : null;
  return useMemo(() => {
    if (link.problem) return link;
    if (isOptional && Object.keys(link).length === 0) return { link };
    const focus = listed ? focusOnList(listed) : findFocus(register, link, atOpening);
    return focus && { ...focus, link };
  }, [register, link, atOpening, listed, isOptional]);
}
