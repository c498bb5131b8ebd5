const REDACTED = '[your key]';
const TELLING_LENGTH = 8;
// Providers that mask a key leave its last few characters showing.
const TAIL_LENGTH = 4;
const MASK = /\*{3}|•/;

function fragmentsOf(key) {
  const count = Math.max(1, key.length - TELLING_LENGTH + 1);
  const runs = Array.from({ length: count }, (_, at) => key.slice(at, at + TELLING_LENGTH));
  return [...runs, key.slice(-TAIL_LENGTH)];
}

/** Removes every word that shows the key, whole, in part or masked. */
export function redactKey(text, key) {
  const fragments = fragmentsOf(key);
  const showsKey = (word) => MASK.test(word) || fragments.some((run) => word.includes(run));
  return text.replace(/\S+/g, (word) => (showsKey(word) ? REDACTED : word));
}
