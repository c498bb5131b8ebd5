import { useQueries } from '@tanstack/react-query';
import { emptyReplyFailure } from '../../domain/guide/guideText.js';
import { VIEW_IDS } from '../../domain/guide/guideViews.js';
import { guideJobKey, outcomeQuery } from '../../jobs/guideJob.js';
import { useJobs } from '../../jobs/jobRunner.js';
import { useHasLapsed } from '../ai/useHasLapsed.js';

/** A report with nothing left in it is shown as the failure that it is. */
function asShown(outcome) {
  if (outcome?.report?.claims.length !== 0) return outcome;
  return {
    ...outcome,
    report: null,
    failure: outcome.failure ?? emptyReplyFailure(outcome.report),
  };
}

/**
 * Where each of a place's six views stands, by id: `{ report, draft, failure, saveError }` from its
 * last attempt, its running `job`, and whether it `isLoading` or `isUntried`. Makes no request.
 */
export function useGuideViews(place) {
  const jobs = useJobs();
  const hasLapsed = useHasLapsed();
  const outcomes = useQueries({ queries: VIEW_IDS.map((view) => outcomeQuery(place, view)) });
  return Object.fromEntries(
    VIEW_IDS.map((view, index) => {
      const { error, isPending } = outcomes[index];
      const data = asShown(outcomes[index].data);
      const job = jobs[guideJobKey(place, view)];
      const isUntried = data === null && !job;
      const failure = data?.failure && !hasLapsed(data.failure) ? data.failure : null;
      return [view, { ...data, failure, job, isUntried, isLoading: isPending, readError: error }];
    }),
  );
}
