import { create } from 'zustand';
import { readSavedView, saveReport, saveStatus } from '../services/guide/savedReports.js';
import { writeView } from '../services/guide/writeView.js';

const INTERRUPTED = 'The app closed before this was finished';

export const jobKey = (place, view) => `${place.id}/${view}`;

/**
 * The views being written, by `jobKey`, each `{ progress, cancel }`. They live here and
 * not in a screen, so that leaving one does not waste a reply.
 */
export const useGuideJobs = create(() => ({}));

const jobOf = (place, view) => useGuideJobs.getState()[jobKey(place, view)];

// A disk that cannot take a status must not stop the guide; a lost report is reported instead.
const noteStatus = (place, ...status) => saveStatus(place.id, ...status).catch(() => {});

async function readOutcome(place, view) {
  const isRunning = Boolean(jobOf(place, view));
  const saved = await readSavedView(place.id, view);
  if (!saved) return null;
  const wasInterrupted = saved.status === 'pending' && !isRunning;
  if (wasInterrupted) await noteStatus(place, view, 'failed', INTERRUPTED);
  const message = wasInterrupted ? INTERRUPTED : saved.errorText;
  return { report: saved.report, failure: message && { message } };
}

/** How a view's last attempt ended, `{ report, failure, saveError }`, or null if there was none. */
export const outcomeQuery = (place, view) => ({
  queryKey: ['guide', place.id, view],
  queryFn: () => readOutcome(place, view),
  // A report that could not be saved exists only here.
  gcTime: Infinity,
});

async function publish({ queryClient, place, view }, outcome) {
  const { queryKey } = outcomeQuery(place, view);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, outcome);
}

/** Ends an attempt that gave no report, keeping the one before it. `failure` may be null. */
export async function keepEarlierReport(target, failure) {
  const { queryClient, place, view } = target;
  const earlier = await queryClient.fetchQuery(outcomeQuery(place, view)).catch(() => null);
  const status = earlier?.report && !failure ? 'ready' : 'failed';
  await noteStatus(place, view, status, failure?.message);
  await publish(target, { ...earlier, failure });
}

/** Saves a report and shows it. It was paid for, so it is shown even if it cannot be saved. */
export async function keepReport(target, report) {
  const saveError = await saveReport(target.place.id, target.view, report).then(
    () => null,
    (error) => error,
  );
  await publish(target, { report, saveError });
}

/** Writes the view of `target`, `{ queryClient, register, place, view }`, unless that is under way. */
export async function startWriting(target) {
  const { register, place, view } = target;
  if (jobOf(place, view)) return;

  const controller = new AbortController();
  const { signal } = controller;
  const setJob = (job) => useGuideJobs.setState({ [jobKey(place, view)]: job });
  const cancel = () => controller.abort();
  const onProgress = (progress) => setJob({ progress, cancel });

  onProgress({ label: 'Opening the nomination' });
  await noteStatus(place, view, 'pending');
  try {
    await keepReport(target, await writeView(register, place, view, { signal, onProgress }));
  } catch (error) {
    await keepEarlierReport(target, signal.aborted ? null : error);
  }
  setJob(undefined);
}
