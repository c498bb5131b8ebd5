export function answerSearch() {
  throw new Error('Search is not built yet.');
}

export function answerNearest() {
  throw new Error('Nearest is not built yet.');
}
