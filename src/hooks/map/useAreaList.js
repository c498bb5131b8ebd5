import { useMemo, useState } from 'react';
import { listArea } from '../../services/register/map/area.js';
import { useRegister } from '../common/useRegister.js';
import { useMapSelection } from './useMapQueries.js';

const PAGE_SIZE = 50;

/** The places of an area, nearest its middle first, a page at a time. */
export function useAreaList(area, onlyIds) {
  const register = useRegister();
  const selection = useMapSelection(onlyIds);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const view = useMemo(() => ({ ...selection, ...area }), [selection, area]);
  const { count, places } = useMemo(() => listArea(register, view, limit), [register, view, limit]);
  return {
    count,
    places,
    showMore: () => limit < count && setLimit(limit + PAGE_SIZE),
    getAll: () => listArea(register, view, count).places,
  };
}
