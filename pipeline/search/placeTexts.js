import { itemsOf } from '../../src/domain/place/placeText.js';
import { storedWords } from '../../src/domain/search/words.js';
import { countEach, memoize } from '../collections.js';
import { learnFame } from './fame.js';
import { learnFurtherNames, shortNameOf } from './furtherNames.js';

const NAMES_A_STREET = /\b[NSEW]\b.*(?:\d|\b(?:street|avenue|road|boulevard|ave|rd|blvd|st)\b)/i;
const AFTERWORD = /\s*\([^)]*\)$/;
const LEAST_FAME_FOR_SHORT_NAME = 4;
const PROPER_WORD = /(?<=[^.] \(?)[A-Z][\p{L}'’]{3,}/gu;
// A name that more summaries have than this says little about any of them.
const MOST_SUMMARIES = 40;

const properWordsOf = (summary) =>
  summary ? [...new Set(storedWords((summary.text.match(PROPER_WORD) ?? []).join(' ')))] : [];

/**
 * Each place's texts as lists of stored words: its `name`, its name as `listed`, `otherNames`,
 * `address`, `architect`, and the names of people and places in its summary and park (`about`).
 * `aliases` are those of its other names that the Place table lacks, as they are shown.
 */
export function placeTexts(places) {
  const furtherNamesOf = learnFurtherNames(places);
  const fameOf = learnFame(places);
  const properWords = places.map(({ summary }) => properWordsOf(summary));
  const summariesWith = countEach(properWords.flat());
  const sharedWords = memoize((text) => storedWords(text ?? ''));

  return places.map((place, index) => {
    const fame = fameOf(place);
    const name = storedWords(place.name);
    const listed = place.listedName && storedWords(place.listedName);
    const names = new Map([[name.join(' '), name]]);
    const addName = (text, options) => {
      const words = storedWords(text, options);
      const isNew = words.length > 0 && !names.has(words.join(' '));
      if (isNew) names.set(words.join(' '), words);
      return isNew;
    };
    itemsOf(place.otherNames).forEach((text) => addName(text));
    const aliases = furtherNamesOf(place).filter((text) => addName(text));
    if (listed?.some((word) => !name.includes(word))) addName(place.listedName);
    if (AFTERWORD.test(place.name) && fame > 0) addName(place.name.replace(AFTERWORD, ''));
    if (NAMES_A_STREET.test(place.name)) addName(place.name, { isAddress: true });
    if (fame >= LEAST_FAME_FOR_SHORT_NAME) addName(shortNameOf(place) ?? '');

    const otherNames = [...names.values()].slice(1);
    const locality = sharedWords(`${place.city} ${place.state}`);
    const architect = sharedWords(place.architect);
    const told = properWords[index].filter((word) => summariesWith.get(word) <= MOST_SUMMARIES);
    const isSaid = (word) =>
      [name, locality, architect, ...otherNames].some((words) => words.includes(word));
    return {
      place,
      fame,
      name,
      listed,
      otherNames,
      aliases,
      address: place.address ? storedWords(place.address, { isAddress: true }) : [],
      architect,
      locality,
      county: sharedWords(place.county),
      about: [...new Set([...told, ...sharedWords(place.parkName)])].filter(
        (word) => !isSaid(word),
      ),
    };
  });
}
