import { createInterface } from 'node:readline';
import { InputError } from './InputError.js';
import { answerGround, answerView } from './map/answerView.js';
import { openRegisterFile } from './openRegisterFile.js';
import { answerPlace } from './places/answerPlace.js';
import { answerAlong } from './roads/answerAlong.js';
import { answerNearest, answerSearch } from './search/answerSearch.js';

const ANSWERS = {
  search: answerSearch,
  nearest: answerNearest,
  view: answerView,
  ground: answerGround,
  along: answerAlong,
  place: answerPlace,
};

function parseQuery(line) {
  try {
    return Object(JSON.parse(line));
  } catch {
    throw new InputError('This line is not JSON.');
  }
}

function answerLine(register, line) {
  try {
    const query = parseQuery(line);
    const asked = Object.keys(ANSWERS).filter((name) => Object.hasOwn(query, name));
    if (asked.length !== 1) {
      throw new InputError(
        'A query is an object with one of "search", "nearest", "view", "ground", "along" and "place".',
      );
    }
    const started = performance.now();
    const result = ANSWERS[asked[0]](register, query);
    return { ...result, ms: performance.now() - started };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { error: error.message };
  }
}

/** Writes one answer for each line that is not blank. Resolves to whether none was an error. */
export async function answerQueries(file, input, output) {
  const register = openRegisterFile(file);
  let allAnswered = true;
  for await (const line of createInterface({ input })) {
    if (!line.trim()) continue;
    const answer = answerLine(register, line.trim());
    if (answer.error) allAnswered = false;
    output.write(`${JSON.stringify(answer)}\n`);
  }
  return allAnswered;
}
