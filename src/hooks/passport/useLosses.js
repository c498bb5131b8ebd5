// Each hook gives a review: the `counts` of all its losses, the first of those as `losses`,
// `showMore`, and mutations that take one loss, or nothing for all.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { countLosses } from '../../domain/passport/losses.js';
import {
  dismissReplaced,
  readReplaced,
  restoreReplaced,
} from '../../services/passport/replaced.js';
import { restore } from '../../services/passport/restore.js';
import { QUERY_ROOTS } from '../../store/queryKeys.js';
import { usePassportChange } from './usePassportChange.js';

const LOSSES_AT_ONCE = 20;

function useLimit() {
  const [limit, setLimit] = useState(LOSSES_AT_ONCE);
  return [limit, () => setLimit(limit + LOSSES_AT_ONCE)];
}

/** What an import left out. It is not stored, since the file still has it. */
export function useNotTaken(all) {
  const [left, setLeft] = useState(all);
  const [limit, showMore] = useLimit();
  async function restoreLeft(loss) {
    const chosen = loss ? [loss] : left;
    await restore(chosen);
    setLeft(loss ? left.filter((other) => other !== loss) : []);
    return countLosses(chosen);
  }
  const restoring = usePassportChange(restoreLeft, { touchesLists: true });
  return { counts: countLosses(left), losses: left.slice(0, limit), showMore, restoring };
}

/** What any import has replaced. */
export function useReplaced() {
  const [limit, showMore] = useLimit();
  const { data, error, refetch } = useQuery({
    queryKey: [QUERY_ROOTS.passport, 'replaced', limit],
    queryFn: () => readReplaced(limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const restoring = usePassportChange(restoreReplaced, { touchesLists: true });
  const dismissing = usePassportChange(dismissReplaced);
  return { ...data, error, retry: () => refetch(), showMore, restoring, dismissing };
}
