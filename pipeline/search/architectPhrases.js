import { itemsOf } from '../../src/domain/place/placeText.js';
import { allOf, FIELD } from '../../src/domain/search/indexTerms.js';
import { storedWords } from '../../src/domain/search/words.js';
import { wordSet } from '../../src/utils/wordTables.js';
import { countEach } from '../collections.js';

const LEAST_PLACES = 2;
const LEAST_BY_ONE_WORD = 3;
// "Olmsted" alone means the designer; "Taylor" is in too many names to.
const MOST_NAMES_PER_WORK = 3;
const TRAILING = wordSet('jr sr ii iii co company brothers associates son sons architects inc');

/** An architect's name in full, without middle names, with initials, and from each later word on. */
function waysToSay(words) {
  const ways = [words];
  const telling = words.filter((word) => !TRAILING.has(word) && word.length > 1);
  if (telling.length > 2) ways.push([telling[0], telling.at(-1)]);
  const initials = telling.slice(0, -1).map((word) => word[0]);
  if (initials.length > 1) ways.push([initials.join(''), telling.at(-1)]);
  for (let from = 0; from < telling.length - 1; from += 1) ways.push(telling.slice(from));
  return ways.filter((way) => way.length > 1);
}

/** The phrases that ask for an architect's or builder's places, with the expression that finds them. */
export function architectPhrases(texts) {
  const works = countEach(texts.flatMap(({ place }) => itemsOf(place.architect)));
  const byWord = countEach(texts.flatMap(({ architect }) => [...new Set(architect)]));
  const namesWith = countEach(texts.flatMap(({ name }) => name));
  const isTelling = (word) =>
    word.length > 3 &&
    !TRAILING.has(word) &&
    byWord.get(word) >= LEAST_BY_ONE_WORD &&
    byWord.get(word) * MOST_NAMES_PER_WORK >= (namesWith.get(word) ?? 0);

  return [...works]
    .sort(([, a], [, b]) => b - a)
    .flatMap(([title, count]) => {
      const words = storedWords(title);
      const phrase = (way, shown) => ({
        phrase: way.join(' '),
        kind: 'architect',
        title: shown,
        count,
        members: allOf(
          [...new Set(way.every((word) => words.includes(word)) ? way : words)].map(
            (word) => FIELD.architect + word,
          ),
        ),
      });
      const alone = title.split(/[\s,]+/).filter((shown) => isTelling(storedWords(shown).join('')));
      return [
        ...(count >= LEAST_PLACES ? waysToSay(words).map((way) => phrase(way, title)) : []),
        ...alone.map((shown) => phrase(storedWords(shown), shown)),
      ];
    });
}
