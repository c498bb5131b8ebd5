import { addressRoles, isStreetWord } from './address.js';
import { FIELD } from './indexTerms.js';
import { QUALITY, spanOf } from './meanings.js';
import { isRegion, LEAST_PLACES_OF_KNOWN_REGION } from './phrases.js';
import { ABROAD, COUNTY_WORDS, LINKING_WORDS, THING_WORDS, VISITOR_WORDS } from './wordKinds.js';
import { formsOf, hasDigit, isInitial, singularsOf } from './words.js';

const RARE_USES = 5;
const LINK_WEIGHT = 0.04;
const LETTERS_WEIGHT = 0.25;

/** From 1 for a word that one place has, down towards 0 for one that they all have. */
const rarityOf = (uses, placeCount) =>
  Math.log(1 + placeCount / Math.max(uses, 1)) / Math.log(1 + placeCount);

const isCountyWord = (word, isLast) =>
  COUNTY_WORDS.some(
    (each) => formsOf(word).includes(each) || (isLast && word.length > 1 && each.startsWith(word)),
  );

/** A word that is commoner than all that begin with it is probably finished, and "Paris" surely is. */
function qualityOfStart({ text, ownUses }, completion) {
  if (ABROAD.has(text)) return QUALITY.unlikely;
  return ownUses > completion.uses ? QUALITY.finished : QUALITY.begun;
}

const mostUses = (meanings) => meanings.reduce((most, { uses }) => Math.max(most, uses), 0);

/**
 * All that scoring and the index need to know about the typed words. `meanings` are those that the
 * register has, each with its `uses` and `fieldsOf`; `completion` says how the last word may go on;
 * `phrases` are the towns and topics among the words.
 */
export function makeQuery({ typed, meanings, completion, phrases, placeCount }) {
  const last = typed.length - 1;
  const counties = phrases.filter(({ kind }) => kind === 'county');
  const countyAt = typed.findIndex((word, at) => at > 0 && isCountyWord(word, at === last));

  const roles = addressRoles(typed);
  const regions = phrases.filter(isRegion);

  const terms = typed.map((text, index) => {
    const own = meanings.filter(({ span }) => span & spanOf(index));
    const ownUses = mostUses(
      own.filter(({ quality, isRun }) => quality >= QUALITY.variant && !isRun),
    );
    const uses = ownUses || (index === last && completion.uses) || mostUses(own);
    // An initial, or Indiana's "in", tells places apart, but a place need not have it.
    const isLetters = isInitial(text) || (index === last && text === 'in');
    const isLink =
      !isLetters &&
      (LINKING_WORDS.has(text) ||
        (index === last && text === 'th') ||
        counties.some((county) => county.last === index));
    const isOptional = typed.length > 1 && (isLetters || isLink);
    return {
      text,
      index,
      ownUses,
      meanings: index === last ? own.concat(completion.endings) : own,
      starts: index === last ? completion.starts : [],
      uses,
      mayGoOn: index === last && completion.uses > RARE_USES,
      postings: index === last ? ownUses + completion.uses || uses : uses,
      weight: isOptional ? (isLink ? LINK_WEIGHT : LETTERS_WEIGHT) : rarityOf(uses, placeCount),
      isLink: isOptional && isLink,
      isOptional,
      isVisitorWord:
        roles[index] === 'afterthought' ||
        roles[index] === 'formality' ||
        [text, ...singularsOf(text)].some((word) => VISITOR_WORDS.has(word)),
      addressRole: roles[index],
      isRegion: regions.some(
        ({ first, last: end, count }) =>
          first <= index && end === last && count >= LEAST_PLACES_OF_KNOWN_REGION,
      ),
      isThing: THING_WORDS.has(text),
      isDecisive: ABROAD.has(text) || roles[index] === 'number' || roles[index] === 'street',
    };
  });
  if (terms.every(({ isOptional }) => isOptional)) terms[last].isOptional = false;

  const quality = qualityOfStart(terms[last], completion);
  const begun = { span: spanOf(last), first: last, last, words: [''], quality };
  const byWord = new Map();
  for (const meaning of meanings) {
    const [word] = meaning.words;
    if (!byWord.has(word)) byWord.set(word, word.startsWith(typed[last]) ? [begun] : []);
    byWord.get(word).push(meaning);
  }

  return {
    typed,
    terms,
    needed: terms.filter(({ isOptional }) => !isOptional),
    meanings,
    byWord,
    noQualities: terms.map(() => 0),
    open: { text: typed[last], meanings: [begun] },
    weight: terms.reduce((sum, { weight }) => sum + weight, 0),
    completion,
    placeCount,
    phrases,
    regions: regions.filter(
      ({ reachMeters, first, count }) =>
        reachMeters && (count >= LEAST_PLACES_OF_KNOWN_REGION || !ABROAD.has(typed[first])),
    ),
    mayBeAbroad: typed.some((word) => ABROAD.has(word)),
    namesAddress: typed.some(isStreetWord) || typed.some(hasDigit),
    namesCounty: countyAt > 0,
    fields: [FIELD.name, FIELD.other, ...(countyAt > 0 ? [FIELD.county] : [])],
  };
}
