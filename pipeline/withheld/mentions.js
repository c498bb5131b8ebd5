import { foldText } from '../../src/utils/fold.js';
import { groupBy } from '../collections.js';
import { toStateCode } from '../places/stateCodes.js';
import { namesOf } from './subjects.js';

// One word alone is often a town's or a family's too, so it counts only as "Quixwood site".
const AFTER_LONE_WORD = ['site', 'sites', 'archeological', 'archaeological'];

const phrasesFor = (words) =>
  words.length > 1 ? [words.join(' ')] : AFTER_LONE_WORD.map((next) => `${words[0]} ${next}`);

/**
 * Gives `mentionsWithheld(place, text)`: whether a text about a public place names a withheld site
 * of its state, or gives one's number. "Built beside X" would place X as surely as a pin.
 * `sites` are the withheld rows, less the amendments of public places.
 */
export function createMentionFinder(sites) {
  const ids = new Set(sites.map(({ id }) => id));
  const phrasesByState = new Map(
    [...groupBy(sites, ({ state }) => toStateCode(state))].map(([stateCode, inState]) => [
      stateCode,
      inState.flatMap(namesOf).flatMap(phrasesFor),
    ]),
  );
  return (place, text) => {
    if (text.match(/\d{8,9}/g)?.some((id) => ids.has(id))) return true;
    const words = ` ${foldText(text)} `;
    const named = phrasesByState
      .get(place.stateCode)
      ?.filter((each) => words.includes(` ${each} `));
    if (!named?.length) return false;
    // What the register itself prints about the place is no secret.
    const printed = ` ${foldText([place.name, place.city, place.county].join(' '))} `;
    return named.some((phrase) => !printed.includes(` ${phrase} `));
  };
}
