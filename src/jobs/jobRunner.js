import { create } from 'zustand';

/**
 * The work under way, by key, each `{ progress, cancel }`. It lives here and not in a screen, so
 * that leaving one wastes neither a paid reply nor a download.
 */
export const useJobs = create(() => ({}));

export const isRunning = (key) => Boolean(useJobs.getState()[key]);

/** Runs `work({ signal, onProgress })`, starting at `firstProgress`, unless `key` is under way. */
export async function runJob(key, firstProgress, work) {
  if (isRunning(key)) return;
  const controller = new AbortController();
  const cancel = () => controller.abort();
  let isOver = false;
  const onProgress = (progress) => isOver || useJobs.setState({ [key]: { progress, cancel } });

  onProgress(firstProgress);
  try {
    await work({ signal: controller.signal, onProgress });
  } finally {
    isOver = true;
    useJobs.setState({ [key]: undefined });
  }
}
