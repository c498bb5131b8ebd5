import { stillWanted } from '../domain/offline/packs.js';
import { whileAwake } from '../services/device/keepAwake.js';
import { useListsStore } from '../store/listsStore.js';
import { useOfflineStore } from '../store/offlineStore.js';
import { runJob, useJobs } from './jobRunner.js';

export const offlineJobKey = (packId) => `offline/${packId}`;

/**
 * Downloads a pack, `{ id, title, places }`, unless that is under way. It stops once its list has
 * been emptied or deleted, by hand or by an import.
 */
export function startDownloading(register, pack) {
  // Loaded on the tap, so that no list waits for the archives' code.
  const { downloadPack } = require('../services/offline/downloadPack.js');
  const key = offlineJobKey(pack.id);
  const onContents = useOfflineStore.getState().setContents;
  let wanted = new Set(pack.places);
  const isWanted = (place) => wanted.has(place);
  const stopFollowing = useListsStore.subscribe(({ lists }) => {
    wanted = new Set(stillWanted(pack, lists));
    if (wanted.size === 0) useJobs.getState()[key]?.cancel();
  });
  return runJob(key, { label: 'Starting' }, (job) =>
    whileAwake(() => downloadPack(register, pack, { ...job, onContents, isWanted })),
  ).finally(stopFollowing);
}
