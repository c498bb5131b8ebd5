import { reopened } from '../domain/ai/failures.js';
import { emptyReplyFailure } from '../domain/guide/guideText.js';
import { awaitingCheck, withReply } from '../domain/guide/versions.js';
import { readSavedView, saveReport, saveStatus } from '../services/guide/savedReports.js';
import { checkView, writeView } from '../services/guide/writeView.js';
import { QUERY_ROOTS } from '../store/queryKeys.js';
import { isRunning, runJob } from './jobRunner.js';

// A target is `{ queryClient, register, place, view }`. Its outcome is `{ report, draft, failure,
// saveError }`, and the failure of a request names its `step`, 'write' or 'check'.

const INTERRUPTED = { message: 'The app closed before this was finished' };

export const guideJobKey = (place, view) => `guide/${place.id}/${view}`;

// A disk that cannot take a status must not stop the guide; a lost report is reported instead.
const noteStatus = ({ place, view }, ...status) =>
  saveStatus(place.id, view, ...status).catch(() => {});

async function readOutcome(place, view) {
  const isBeingWritten = isRunning(guideJobKey(place, view));
  const saved = await readSavedView(place.id, view);
  if (!saved) return null;
  const { status, report, draft, failure } = saved;
  if (status !== 'pending' || isBeingWritten) {
    return { report, draft, failure: failure && reopened(failure) };
  }
  await noteStatus({ place, view }, 'failed', INTERRUPTED);
  return { report, draft, failure: INTERRUPTED };
}

/** How a view's last attempt ended, or null if there was none. */
export const outcomeQuery = (place, view) => ({
  queryKey: [QUERY_ROOTS.guide, place.id, view],
  queryFn: () => readOutcome(place, view),
  // A report that could not be saved exists only here.
  gcTime: Infinity,
});

const lastOutcome = async ({ queryClient, place, view }) =>
  (await queryClient.fetchQuery(outcomeQuery(place, view)).catch(() => null)) ?? {};

/** Saves a report and any draft. They were paid for, so they are shown even if that fails. */
async function save({ place, view }, { report, draft }) {
  const saveError = await saveReport(place.id, view, report, draft).then(
    () => null,
    (error) => error,
  );
  return { report, draft, saveError };
}

/** Records how an attempt ended, and shows it. A cancel is said once, and not kept. */
async function conclude(target, outcome, failure = null) {
  const lasting = failure?.kind === 'cancelled' ? null : failure;
  await noteStatus(target, outcome.report && !lasting ? 'ready' : 'failed', lasting);
  const { queryKey } = outcomeQuery(target.place, target.view);
  await target.queryClient.cancelQueries({ queryKey });
  target.queryClient.setQueryData(queryKey, { ...outcome, failure });
}

function failureOf({ message, kind, reason, at = Date.now() }, step, signal) {
  // Before anything was sent, a cancel needs no notice.
  const isQuiet = signal.aborted && !(kind === 'cancelled' && reason);
  return isQuiet ? null : { message, kind, reason, at, step };
}

/** Takes some steps in turn. Each one's reply is saved before the next one's request is sent. */
function attempt(target, steps) {
  const { register, place, view } = target;
  return runJob(guideJobKey(place, view), { label: 'Opening the sources' }, async (job) => {
    let outcome = await lastOutcome(target);
    let failure = null;
    for (const step of steps) {
      if (failure || job.signal.aborted || (step === 'check' && !awaitingCheck(outcome))) break;
      try {
        if (step === 'write') await noteStatus(target, 'pending');
        const reply = await (step === 'write'
          ? writeView(register, place, view, job)
          : checkView(place, awaitingCheck(outcome), job));
        outcome = await save(target, withReply(outcome, reply));
        if (![outcome.report, outcome.draft].includes(reply)) failure = emptyReplyFailure(reply);
      } catch (error) {
        failure = failureOf(error, step, job.signal);
      }
    }
    await conclude(target, outcome, failure);
  });
}

export const startWriting = (target) => attempt(target, ['write', 'check']);
export const finishCheck = (target) => attempt(target, ['check']);

export const dismissFailure = async (target) => conclude(target, await lastOutcome(target));

export const saveAgain = async (target) =>
  conclude(target, await save(target, await lastOutcome(target)));

export async function discardDraft(target) {
  const { report } = await lastOutcome(target);
  await conclude(target, await save(target, { report, draft: null }));
}
