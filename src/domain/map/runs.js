// A run is `[first, last]`: the cell keys from one to the other, with both ends.

export const runsHold = (runs, key) => runs.some(([first, last]) => key >= first && key <= last);

/** What is left of a run without some of its keys, which are in order. */
export function runWithout([first, last], keys) {
  const runs = [];
  for (const key of keys) {
    if (key > first) runs.push([first, key - 1]);
    first = key + 1;
  }
  if (first <= last) runs.push([first, last]);
  return runs;
}

const inOrder = (runs) => [...runs].sort((a, b) => a[0] - b[0]);

/** The keys that are in both lists of runs. */
export function sharedRuns(some, others) {
  const [left, right] = [inOrder(some), inOrder(others)];
  const shared = [];
  for (let a = 0, b = 0; a < left.length && b < right.length;) {
    const run = [Math.max(left[a][0], right[b][0]), Math.min(left[a][1], right[b][1])];
    if (run[0] <= run[1]) shared.push(run);
    if (left[a][1] < right[b][1]) a += 1;
    else b += 1;
  }
  return shared;
}
