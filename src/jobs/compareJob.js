import { isWorthTelling } from '../domain/ai/failures.js';
import { compareWithNow } from '../services/thenAndNow/compareWithNow.js';
import { listComparisons } from '../services/thenAndNow/comparisons.js';
import { QUERY_ROOTS } from '../store/queryKeys.js';
import { runJob } from './jobRunner.js';

export const compareJobKey = (placeId) => `compare/${placeId}`;

/** A place's `comparisons`, newest first, and the `failure` of its last attempt. */
export const comparisonsQuery = (placeId) => ({
  queryKey: [QUERY_ROOTS.comparisons, placeId],
  queryFn: async () => ({ comparisons: await listComparisons(placeId), failure: null }),
  // A comparison that could not be saved exists only here.
  gcTime: Infinity,
});

/** Compares `view`, as `compareWithNow` takes it, unless that is under way for the place. */
export function startComparing(queryClient, placeId, view) {
  const query = comparisonsQuery(placeId);
  const publish = ({ made = [], failure = null }) =>
    queryClient.setQueryData(query.queryKey, (earlier) => ({
      comparisons: [...made, ...(earlier?.comparisons ?? [])],
      failure,
    }));

  return runJob(compareJobKey(placeId), { label: 'Comparing the two pictures' }, async (job) => {
    // The earlier ones are read first, or the new one would be listed twice.
    const reading = queryClient.prefetchQuery(query);
    const outcome = await compareWithNow({ placeId, signal: job.signal, ...view }).then(
      (comparison) => ({ made: [comparison] }),
      (error) => ({ failure: isWorthTelling(error) ? error : null }),
    );
    await reading;
    publish(outcome);
  });
}
