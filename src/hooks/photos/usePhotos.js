import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { findPhotos } from '../../services/archives/photos/findPhotos.js';
import { loadPhotoUri, releasePhotoUri } from '../../services/archives/photos/photoFiles.js';
import { useIsOnline } from '../common/useIsOnline.js';
import { useRegister } from '../common/useRegister.js';
import { QUERY_ROOTS } from '../../store/queryKeys.js';

const FAILED_LIBRARY_QUERIES = {
  type: 'active',
  predicate: ({ queryKey: [root], state }) =>
    state.status === 'error' && [QUERY_ROOTS.photos, QUERY_ROOTS.photoFile].includes(root),
};

/** A query that, having found no connection, runs when there is one. Other failures wait for a tap. */
function useLibraryQuery(options) {
  const queryClient = useQueryClient();
  // A covered screen fetches nothing, or it would undo Clear cache at once.
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({ ...options, enabled: isFocused });
  const canResume = useIsOnline() && isFocused && error?.kind === 'offline';
  useEffect(() => {
    if (canResume) refetch();
  }, [canResume, refetch]);
  // What failed together is tried again together.
  return { data, error, retry: () => void queryClient.refetchQueries(FAILED_LIBRARY_QUERIES) };
}

/** `{ photos, error, retry }` of one place. It may search the Library, so never call it from a list. */
export function usePhotos(place) {
  const register = useRegister();
  const { data: photos, ...outcome } = useLibraryQuery({
    queryKey: [QUERY_ROOTS.photos, place.refNumber],
    queryFn: ({ signal }) => findPhotos(register, place, { signal }),
  });
  return { photos, ...outcome };
}

/** `{ uri, error, retry }` of an image at the Library, where `uri` is of the copy on the device. */
export function usePhotoFile(url) {
  // Each view has its own address, so that it can release it.
  const viewId = useId();
  const { data: uri, ...outcome } = useLibraryQuery({
    queryKey: [QUERY_ROOTS.photoFile, url, viewId],
    queryFn: url ? ({ signal }) => loadPhotoUri(url, { signal }) : skipToken,
    gcTime: 0,
  });
  useEffect(() => () => releasePhotoUri(uri), [uri]);
  return { uri, ...outcome };
}

/** As `usePhotoFile`, for a Photo at full size. Its thumbnail stands in while that cannot be had. */
export function useFullPhoto(photo) {
  const thumbnail = usePhotoFile(photo?.thumbUrl);
  const full = usePhotoFile(photo?.fullUrl);
  return { ...full, uri: full.uri ?? thumbnail.uri };
}
