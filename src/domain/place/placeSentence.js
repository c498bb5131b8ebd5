import { itemsOf, localityOf } from './placeText.js';

const MOST_ITEMS = 3;
const BUILT_KINDS = ['building', 'structure', 'ship'];

// "Black heritage" keeps its capital; "Engineering" does not.
const NAMES_A_PEOPLE = /^(?!Ethnic).* heritage$/;
const isNamedArea = (area) => area !== 'Other';
const midSentence = (area) => (NAMES_A_PEOPLE.test(area) ? area : area.toLowerCase());

function inWords(items) {
  const named = items.length > MOST_ITEMS ? [...items.slice(0, MOST_ITEMS), 'others'] : items;
  const last = named.at(-1);
  return named.length > 1 ? `${named.slice(0, -1).join(', ')} and ${last}` : last;
}

function originOf({ kind, yearBuilt, architect }) {
  const makers = inWords(itemsOf(architect));
  return [
    yearBuilt && `${BUILT_KINDS.includes(kind) ? 'built in' : 'dating from'} ${yearBuilt}`,
    makers && `credited to ${makers}`,
  ]
    .filter(Boolean)
    .join(' and ');
}

function standingOf({ listedDate, significance, isLandmark }) {
  const areas = inWords(itemsOf(significance).filter(isNamedArea).map(midSentence));
  return [
    listedDate
      ? `joined the National Register in ${listedDate.slice(0, 4)}`
      : 'is on the National Register',
    areas && `for its significance in ${areas}`,
    isLandmark && 'and is a National Historic Landmark',
  ]
    .filter(Boolean)
    .join(' ');
}

/** One plain sentence from whichever fields the record has. */
export function placeSentence(place) {
  const where = `${place.city && place.isVicinity ? '' : 'in '}${localityOf(place)}`;
  const origin = originOf(place);
  const pause = origin || place.city ? ',' : '';
  return `This ${place.kind} ${where}${origin && `, ${origin}`}${pause} ${standingOf(place)}.`;
}
