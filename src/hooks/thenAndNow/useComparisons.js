import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { compareJobKey, comparisonsQuery, startComparing } from '../../jobs/compareJob.js';
import { useJobs } from '../../jobs/jobRunner.js';
import { isOwnPhotoId, readOwnPhoto } from '../../services/thenAndNow/ownPhotos.js';
import { QUERY_ROOTS } from '../../store/queryKeys.js';
import { usePhotos } from '../photos/usePhotos.js';

/** A place's comparisons, and the way to make another. Leaving the screen does not cancel one. */
export function useComparisons({ refNumber: placeId }) {
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery(comparisonsQuery(placeId));
  return {
    isLoading: isPending,
    comparisons: data?.comparisons ?? [],
    failure: data?.failure,
    job: useJobs((jobs) => jobs[compareJobKey(placeId)]),
    compare: (view) => void startComparing(queryClient, placeId, view),
  };
}

/** The place's photo with this id, the Library's or the user's own, while it can be had. */
export function usePhotoById(place, id) {
  const { photos } = usePhotos(place);
  const { data: ownPhoto } = useQuery({
    queryKey: [QUERY_ROOTS.photos, 'own', id],
    queryFn: id && isOwnPhotoId(id) ? () => readOwnPhoto(id) : skipToken,
    gcTime: 0,
  });
  return ownPhoto ?? photos?.find((photo) => photo.id === id);
}
