import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  countPassport,
  deleteVisit,
  editVisit,
  findLastVisit,
  findVisit,
  listVisits,
  markVisited,
} from '../../services/passport/visits.js';
import { QUERY_ROOTS } from '../../store/queryKeys.js';
import { usePassportChange } from './usePassportChange.js';

const FIRST_VISITS = 50;

async function readPassport(limit) {
  const [counts, visits] = await Promise.all([countPassport(), listVisits(limit)]);
  return { counts, visits };
}

/**
 * The counters and the latest visits. The list doubles as it is scrolled, so that however long it
 * has grown, one read brings it up to date after a change.
 */
export function usePassport() {
  const [limit, setLimit] = useState(FIRST_VISITS);
  const { data, error, refetch } = useQuery({
    queryKey: [QUERY_ROOTS.passport, 'latest', limit],
    queryFn: () => readPassport(limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const mayHaveMore = data?.visits.length === limit;
  return { ...data, error, retry: refetch, showMore: () => mayHaveMore && setLimit(limit * 2) };
}

/** Read afresh each time, since a form starts from it. */
export const useVisit = (id) =>
  useQuery({ queryKey: ['visit', id], queryFn: () => findVisit(id), gcTime: 0 });

export const useLastVisit = (placeId) =>
  useQuery({
    queryKey: [QUERY_ROOTS.passport, 'last', placeId],
    queryFn: () => findLastVisit(placeId),
  });

export const useMarkVisited = (place) => usePassportChange(() => markVisited(place));
export const useEditVisit = (visit) => usePassportChange((changes) => editVisit(visit, changes));
export const useDeleteVisit = (visit) => usePassportChange(() => deleteVisit(visit.id));
