import { guideTask } from '../../src/services/ai/tasks/guideTask.js';
import { readPdf } from '../../src/services/archives/nominations/pdf/readPdf.js';
import { findPlace } from '../../src/services/register/places.js';
import { readRealPdf, REAL_NOMINATIONS } from '../standIns/archives.js';
import { fact } from './wardMill.js';

const YEAR = /\b(?:1[6-9]|20)\d\d\b/;
const SENTENCE = /(?<=^|[a-z]{3}\. )[A-Z][a-z]+ [^.\n]{50,220}[a-z\d]{3}(?=\.(?: |$))/gm;

/** Each real nomination's place, its loaded text, and a task for one view. */
export async function realTasks(register) {
  const tasks = [];
  for (const [refNumber, file] of Object.entries(REAL_NOMINATIONS)) {
    const text = await readPdf(new Uint8Array(readRealPdf(file)));
    const nomination = { status: 'text', ...text, fileUrl: 'https://', hasPageNumbers: true };
    const place = findPlace(register, refNumber);
    tasks.push({ place, nomination, task: guideTask(place, [], 'events', { nomination }) });
  }
  return tasks;
}

/** The whole sentences in a task's prompt, read back as a provider sees them. */
export function sentencesOf({ parts }) {
  const prompt = parts.map(({ text }) => text).join('');
  const sources = [...prompt.matchAll(/<source id="(N\d+)" page="\d+">([^<]*)/g)];
  return sources.flatMap(([, id, passage]) =>
    (passage.match(SENTENCE) ?? []).map((text) => ({
      id,
      text,
      otherId: sources.find(([, , other]) => !other.includes(text.slice(0, 20)))[1],
    })),
  );
}

/** The ways in which a true quote gets retyped. */
export const RETYPINGS = [
  (text) => text.toLowerCase(),
  (text) => text.toUpperCase().replaceAll(' ', '  '),
  (text) => `“${text.replaceAll("'", '’').replaceAll('"', '”')}.”`,
  (text) => text.replaceAll('’', "'").replaceAll('-', ' ').replaceAll(',', ''),
  (text) => text.replace(/([a-z]{4})([a-z]{4})/, '$1-\n$2').replace(' ', '\n'),
];

const laterYear = (text) => text.replace(YEAR, (year) => Number(year) + 7);

/** The ways in which a true sentence is made a false claim. Null where one does not apply. */
export const FALSEHOODS = {
  inventedQuote: ({ id, text }) => fact(text, id, text.replace(/ \S+ /, ' supposedly gilded ')),
  changedYear: ({ id, text }) => (YEAR.test(text) ? fact(laterYear(text), id, text) : null),
  changedYearInQuote: ({ id, text }) =>
    YEAR.test(text) ? fact(laterYear(text), id, laterYear(text)) : null,
  quoteFromAnotherSource: ({ otherId, text }) => fact(text, otherId, text),
  unknownSource: ({ text }) => fact(text, 'N99999', text),
  noSource: ({ text }) => fact(text, [], text),
  inventedName: ({ id, text }) => fact(`${text}, under Cornelius Vanterpool`, id, text),
  unrelatedStatement: ({ id, text }) => fact('Smugglers hid whiskey in a secret tunnel.', id, text),
};
