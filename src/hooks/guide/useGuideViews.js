import { useQueries } from '@tanstack/react-query';
import { VIEW_IDS } from '../../domain/guide/guideViews.js';
import { guideJobKey, outcomeQuery } from '../../jobs/guideJob.js';
import { useJobs } from '../../jobs/jobRunner.js';
import { useHasLapsed } from '../ai/useHasLapsed.js';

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
      const { data, error, isPending } = outcomes[index];
      const job = jobs[guideJobKey(place, view)];
      const isUntried = data === null && !job;
      const failure = data?.failure && !hasLapsed(data.failure) ? data.failure : null;
      return [view, { ...data, failure, job, isUntried, isLoading: isPending, readError: error }];
    }),
  );
}
