import { whileAwake } from '../services/device/keepAwake.js';
import { useOfflineStore } from '../store/offlineStore.js';
import { runJob } from './jobRunner.js';

export const offlineJobKey = (packId) => `offline/${packId}`;

/** Downloads a pack, `{ id, title, places }`, unless that is under way. */
export function startDownloading(register, pack) {
  // Loaded on the tap, so that no list waits for the archives' code.
  const { downloadPack } = require('../services/offline/downloadPack.js');
  const onContents = useOfflineStore.getState().setContents;
  return runJob(offlineJobKey(pack.id), { label: 'Starting' }, (job) =>
    whileAwake(() => downloadPack(register, pack, { ...job, onContents })),
  );
}
