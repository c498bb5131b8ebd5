import { readSavedView, saveReport, saveStatus } from '../services/guide/savedReports.js';
import { writeView } from '../services/guide/writeView.js';
import { QUERY_ROOTS } from '../store/queryKeys.js';
import { isRunning, runJob } from './jobRunner.js';

const INTERRUPTED = 'The app closed before this was finished';

export const guideJobKey = (place, view) => `guide/${place.id}/${view}`;

// A disk that cannot take a status must not stop the guide; a lost report is reported instead.
const noteStatus = (place, ...status) => saveStatus(place.id, ...status).catch(() => {});

async function readOutcome(place, view) {
  const isBeingWritten = isRunning(guideJobKey(place, view));
  const saved = await readSavedView(place.id, view);
  if (!saved) return null;
  const wasInterrupted = saved.status === 'pending' && !isBeingWritten;
  if (wasInterrupted) await noteStatus(place, view, 'failed', INTERRUPTED);
  const message = wasInterrupted ? INTERRUPTED : saved.errorText;
  return { report: saved.report, failure: message && { message } };
}

/** How a view's last attempt ended, `{ report, failure, saveError }`, or null if there was none. */
export const outcomeQuery = (place, view) => ({
  queryKey: [QUERY_ROOTS.guide, place.id, view],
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
export function startWriting(target) {
  const { register, place, view } = target;
  return runJob(guideJobKey(place, view), { label: 'Opening the nomination' }, async (job) => {
    await noteStatus(place, view, 'pending');
    try {
      await keepReport(target, await writeView(register, place, view, job));
    } catch (error) {
      await keepEarlierReport(target, job.signal.aborted ? null : error);
    }
  });
}
