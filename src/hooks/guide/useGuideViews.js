import { useQueries } from '@tanstack/react-query';
import { VIEW_IDS } from '../../domain/guide/guideViews.js';
import { guideJobKey, outcomeQuery } from '../../jobs/guideJob.js';
import { useJobs } from '../../jobs/jobRunner.js';

/**
 * Where each of a place's six views stands, by id: `{ report, failure, saveError }` from its last
 * attempt, its running `job`, and whether it `isLoading` or `isUntried`. Makes no request.
 */
export function useGuideViews(place) {
  const jobs = useJobs();
  const outcomes = useQueries({ queries: VIEW_IDS.map((view) => outcomeQuery(place, view)) });
  return Object.fromEntries(
    VIEW_IDS.map((view, index) => {
      const { data, error, isPending } = outcomes[index];
      const job = jobs[guideJobKey(place, view)];
      const isUntried = data === null && !job;
      return [view, { ...data, job, isUntried, isLoading: isPending, readError: error }];
    }),
  );
}
