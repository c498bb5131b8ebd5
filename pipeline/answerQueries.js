import { createInterface } from 'node:readline';
import { answerView } from './map/answerView.js';
import { openRegisterFile } from './openRegisterFile.js';
import { answerNearest, answerSearch } from './search/answerSearch.js';

const ANSWERS = { search: answerSearch, nearest: answerNearest, view: answerView };

export async function answerQueries(file, input, output) {
  const register = openRegisterFile(file);
  for await (const line of createInterface({ input })) {
    const query = JSON.parse(line);
    const answer = ANSWERS[Object.keys(ANSWERS).find((name) => name in query)];
    const started = performance.now();
    const result = answer(register, query);
    output.write(`${JSON.stringify({ ...result, ms: performance.now() - started })}\n`);
  }
}
