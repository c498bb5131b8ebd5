import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { exportPassport, importPassport } from '../services/passport/transfer.js';
import {
  countPassport,
  deleteVisit,
  editVisit,
  findLastVisit,
  findVisit,
  listVisits,
  markVisited,
} from '../services/passport/visits.js';

const PASSPORT = 'passport';
const PAGE_SIZE = 100;

/** A change stays pending until every screen that shows the passport has read it again. */
function usePassportChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [PASSPORT] }),
  });
}

/** The counters, and the visits a page at a time. */
export function usePassport() {
  const counts = useQuery({ queryKey: [PASSPORT, 'counts'], queryFn: countPassport });
  const list = useInfiniteQuery({
    queryKey: [PASSPORT, 'list'],
    queryFn: ({ pageParam }) => listVisits({ limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
    select: ({ pages }) => pages.flat(),
  });
  return {
    counts: counts.data,
    visits: list.data,
    error: counts.error ?? list.error,
    retry: () => Promise.all([counts.refetch(), list.refetch()]),
    showMore: () => list.fetchNextPage({ cancelRefetch: false }),
  };
}

/** Read afresh each time, since a form starts from it. */
export const useVisit = (id) =>
  useQuery({ queryKey: ['visit', id], queryFn: () => findVisit(id), gcTime: 0 });

export const useLastVisit = (placeId) =>
  useQuery({ queryKey: [PASSPORT, 'last', placeId], queryFn: () => findLastVisit(placeId) });

export const useMarkVisited = (place) => usePassportChange(() => markVisited(place));
export const useEditVisit = (visit) => usePassportChange((changes) => editVisit(visit, changes));
export const useDeleteVisit = (visit) => usePassportChange(() => deleteVisit(visit.id));
export const useImportPassport = () => usePassportChange(importPassport);
export const useExportPassport = () => useMutation({ mutationFn: () => exportPassport() });
