export function countEach(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Remembers the answers of a function of one value, for columns in which values repeat. */
export function memoize(compute) {
  const answers = new Map();
  return (value) => {
    if (!answers.has(value)) answers.set(value, compute(value));
    return answers.get(value);
  };
}
