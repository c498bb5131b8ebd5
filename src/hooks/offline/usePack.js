import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useJobs } from '../../jobs/jobRunner.js';
import { offlineJobKey, startDownloading } from '../../jobs/offlineJob.js';
import { freeLeftovers, removePack } from '../../services/offline/keptContents.js';
import { useOfflineStore } from '../../store/offlineStore.js';
import { QUERY_ROOTS } from '../../store/queryKeys.js';
import { useRegister } from '../common/useRegister.js';

const DOWNLOADED = [QUERY_ROOTS.nomination, QUERY_ROOTS.photos, QUERY_ROOTS.photoFile];

/** The download of one list or town: its running `job`, and the ways to start it and to free its space. */
export function usePack(id) {
  const register = useRegister();
  const queryClient = useQueryClient();
  // Files have moved or gone, so covered screens look again when they are next seen.
  const refreshScreens = () =>
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => DOWNLOADED.includes(queryKey[0]),
      refetchType: 'none',
    });

  const downloading = useMutation({
    mutationFn: (pack) => startDownloading(register, { ...pack, id }),
    onSettled: refreshScreens,
  });
  const removing = useMutation({
    mutationFn: (removal) => removal(id),
    onSuccess: useOfflineStore.getState().setContents,
    onSettled: refreshScreens,
  });
  return {
    job: useJobs((jobs) => jobs[offlineJobKey(id)]),
    start: downloading.mutate,
    remove: () => removing.mutate(removePack),
    free: () => removing.mutate(freeLeftovers),
    isRemoving: removing.isPending,
    error: downloading.error ?? removing.error,
  };
}
