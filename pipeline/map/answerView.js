export function answerView() {
  throw new Error('The map is not built yet.');
}
