import { CARDINALS } from '../../src/domain/words/numbers.js';
import { comparableWords } from './subjects.js';

/** A pattern that matches any one of some words or patterns. */
export const anyOf = (patterns) => `(?:${patterns.join('|')})`;

const comparableSet = (text) => new Set(comparableWords(text));

/** What an archeological site is called. */
export const SITE_KINDS = comparableSet(`
  archeological battlefield burial cairn camp campsite cave cavern complex earthwork effigy effigies
  enclosure excavation midden mound petroglyph pictograph pueblo quarry quarries rockshelter ruin
  shelter shipwreck site townsite village wreck`);

/** What is often named after a site's hill, creek or family, and is no part of the site. */
export const OTHER_THINGS = comparableSet(`
  academy bank barn bridge building cabin cemetery chapel church club college commercial company
  courthouse dam depot downtown factory farm farmstead hall home homestead hospital hotel house inn
  jail library light lighthouse lodge mansion mill office park plantation ranch residential school
  schoolhouse station store street tavern theater tower`);

/** What may come between a site's name and its kind: "Oak Indian Mound", "Oak Rock Art Site". */
export const QUALIFIERS = comparableSet('ancient art indian native old prehistoric rock shell');

const PLAIN_WORDS = comparableSet(`
  and area avenue bay big bluff branch canyon city county creek east fork fort grand great group
  hill island lake little lower mount mountain new north number point ridge river road saint
  south spring state town upper valley west iii ${CARDINALS.join(' ')}`);

export const KINDS = new Set([...SITE_KINDS, ...OTHER_THINGS]);
const SHARED_BY_CHANCE = new Set([...KINDS, ...QUALIFIERS, ...PLAIN_WORDS]);

/** Whether a word of a name says which place it is, and not just what kind. */
export const isProperWord = (word) => /^[a-z]{3,}$/.test(word) && !SHARED_BY_CHANCE.has(word);

/** The words of a name before it says what kind of place it is: "Big Spring" of "Big Spring Mounds". */
export function stemOf(words) {
  const end = words.findIndex((word, index) => index > 0 && KINDS.has(word));
  return end < 0 ? words : words.slice(0, end);
}
