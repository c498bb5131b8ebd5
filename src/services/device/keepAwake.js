import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let count = 0;

/** Keeps the screen on until `work()` settles: a phone that locks itself drops its connections. */
export async function whileAwake(work) {
  const tag = `work-${(count += 1)}`;
  // A browser may refuse, and the work is still worth doing.
  const activating = activateKeepAwakeAsync(tag).catch(() => {});
  try {
    return await work();
  } finally {
    activating.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }
}
