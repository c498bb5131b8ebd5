/**
 * Puts `{ title, detail, choices: [{ id, label }] }` to the user, as the progress of the work that
 * waits on it: so every screen that shows the work shows the question, and one answer serves all.
 * Resolves to the chosen id, or to null once `signal` aborts.
 */
export function askUser(question, { signal, onProgress }) {
  if (signal.aborted) return Promise.resolve(null);
  return new Promise((resolve) => {
    function answer(choice) {
      onProgress({ label: 'Going on' });
      resolve(choice);
    }
    signal.addEventListener('abort', () => resolve(null));
    onProgress({ label: 'Waiting for your answer', question: { ...question, answer } });
  });
}
