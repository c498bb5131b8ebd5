import { STATE_NAMES } from '../../src/data/states.js';
import { itemsOf } from '../../src/domain/place/placeText.js';
import { countEach } from '../collections.js';

// Wikipedia's details are the titles of linked articles, so "[[Germany|German]] Gothic" left "Germany".
const OTHER_TOPIC =
  /\b(?:people|culture|tradition|music|Sea|National (?:Military |Historical )?Park)$|(?<!Second|French|Greek) Empire$|^The /;
const NOT_A_MAKER = /^Architecture of |(?:^Landscape architect| architecture)$/;
const PROPER_NAME = / \p{Lu}\S*$/u;
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const COUNTRIES_AND_STATES = new Set([
  ...LETTERS.flatMap((first) => LETTERS.map((second) => regionNames.of(first + second))),
  ...Object.values(STATE_NAMES),
]);

/** Removes the architects and styles of details.csv that are places, topics or each other. */
export function dropStrayDetails(places) {
  const detailed = places.filter(({ detailsFields }) => detailsFields);
  const usesOf = (field) => countEach(detailed.flatMap((place) => itemsOf(place[field])));
  const [architects, styles] = ['architect', 'style'].map(usesOf);
  // A term found in both fields is a maker if it looks like a name and is no rarer as one.
  const isMaker = (term) => PROPER_NAME.test(term) && architects.get(term) >= styles.get(term);
  const isStray = {
    architect: (term, { city }) =>
      term === city || NOT_A_MAKER.test(term) || (styles.has(term) && !isMaker(term)),
    style: (term) => OTHER_TOPIC.test(term) || isMaker(term),
  };

  for (const place of detailed) {
    for (const field of place.detailsFields.filter((each) => each in isStray)) {
      const isRight = (term) => !COUNTRIES_AND_STATES.has(term) && !isStray[field](term, place);
      place[field] = itemsOf(place[field]).filter(isRight).join('; ') || null;
    }
    place.detailsFields = place.detailsFields.filter((field) => place[field]);
    if (place.detailsFields.length === 0) place.detailsUrl = null;
  }
}
