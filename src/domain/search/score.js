import { evidenceFor, leastOf, WORTH } from './evidence.js';
import { fameOfEntry } from './indexTerms.js';
import { QUALITY } from './meanings.js';

const BONUS = { coverage: 0.3, fame: 0.24, everyWord: 0.05, noGuess: 0.05, order: 0.03 };
// For each word of a name that was typed whole, up to a few.
const WHOLE_NAME_BONUS = { own: 0.04, other: 0.02 };
const MOST_WORDS_REWARDED = 5;
// What a word costs that the place lacks, as a share of its weight.
const COST = {
  furtherVisitorWord: 0.05,
  visitorWord: 0.2,
  afterName: 0.4,
  contrary: 0.8,
  otherThing: 1.5,
  ruledOut: 4,
};

const NUMBERED = /^\d+ (?!mile)/;
const NEARLY_WHOLE = 0.7;
const MOSTLY = 0.5;
const PARTLY = 0.3;
const FAMOUS = 0.5;
const LONG_NAME = 3;
// A word of this quality is had and not guessed at; one below FAINT is set aside.
const SURE = 0.795;
const FAINT = 0.3;

/** Whether a text has every typed word but the links, and has the last one whole. */
function isAllOf(terms, qualities) {
  const last = qualities[qualities.length - 1];
  if (last === QUALITY.begun || last === QUALITY.finished) return false;
  return terms.every(({ isLink, index }) => isLink || qualities[index] >= FAINT);
}

/** How many words of a name show what is meant. A long name, whole, does so wherever it stands. */
function wordsToName({ isCovered, lead }, fame) {
  if (isCovered && lead >= LONG_NAME) return 0;
  return fame > FAMOUS ? 1 : 2;
}

function costOfLacking(term, isAfterName, followsAnother, isOnStreet) {
  if (isOnStreet && term.addressRole === 'number') return COST.visitorWord;
  if (term.isDecisive) return COST.ruledOut;
  if (term.isVisitorWord) return followsAnother ? COST.furtherVisitorWord : COST.visitorWord;
  if (!isAfterName) return term.isThing ? COST.otherThing : 1;
  // A run of words after a name is one remark, such as the name of a neighborhood.
  if (followsAnother) return COST.visitorWord;
  return term.isRegion || term.isThing ? COST.contrary : COST.afterName;
}

/**
 * The `share` of the typed words' weight that a place accounts for, how many of them its best text
 * has (`named`) and the rest of its record has (`elsewhere`), and those
 * `setAside`, as bits. A word costs less once `enoughWords` name the place.
 */
function weigh(terms, { best, qualities }, enoughWords, isOnStreet) {
  let found = 0;
  let lacked = 0;
  let named = 0;
  let elsewhere = 0;
  let setAside = 0;
  for (let index = 0; index < terms.length; index += 1) {
    const term = terms[index];
    const quality = qualities[index] < FAINT ? 0 : qualities[index];
    found += term.weight * quality;
    if (quality < 1) {
      const cost = costOfLacking(
        term,
        named >= enoughWords,
        (setAside << 1) & (1 << index),
        isOnStreet,
      );
      lacked += term.weight * (quality === 0 ? cost : Math.min(cost, 1) * (1 - quality));
    }
    if (term.isOptional) continue;
    if (quality === 0) setAside |= 1 << index;
    if (best !== null && best.qualities[index] > 0) named += 1;
    else if (quality >= SURE) elsewhere += 1;
  }
  return { share: found / (found + lacked), named, elsewhere, setAside };
}

/**
 * The one score of a place for a query: the share of the typed words that it accounts for, rare
 * words counting most, plus bonuses for how much of its name they cover and how well known it is.
 * `hasStart` says that the index found its name to begin as the words do.
 */
export function scorePlace(query, place, hasStart) {
  const { terms } = query;
  const evidence = evidenceFor(query, place);
  const { best, isName, inName } = evidence;
  const fame = fameOfEntry(place.id);
  const coverage = best === null ? 0 : best.coverage;
  const isIdentified = isName
    ? coverage >= NEARLY_WHOLE || (best.lead > 1 && fame > FAMOUS)
    : best !== null && (terms[0].isDecisive || coverage >= NEARLY_WHOLE);
  // In the right town, a place with no house number may be meant, or one named like the street.
  const last = terms.length - 1;
  const isOnStreet =
    best !== null &&
    best.qualities[last] === 0 &&
    evidence.qualities[last] >= SURE &&
    (isName || !NUMBERED.test(place.address));
  const { share, named, elsewhere, setAside } = weigh(
    terms,
    evidence,
    isIdentified ? wordsToName(best, fame) : Infinity,
    isOnStreet,
  );
  const least = leastOf(query, evidence.qualities);
  const isWhole = isName && best.isCovered && isAllOf(terms, best.qualities);

  let score = share + BONUS.fame * fame;
  // Covering shows little with a slight part of what was typed, or of a street not asked for.
  if (isName || (best !== null && query.namesAddress))
    score += BONUS.coverage * coverage * Math.min(1, best.share / MOSTLY);
  if (best !== null && best.isInOrder) score += BONUS.order;
  if (setAside === 0) score += BONUS.everyWord;
  if (least >= SURE) score += BONUS.noGuess;
  if (isWhole) {
    const perWord = best.worth === WORTH.name ? WHOLE_NAME_BONUS.own : WHOLE_NAME_BONUS.other;
    score += perWord * Math.min(named, MOST_WORDS_REWARDED);
  }

  return {
    place,
    score,
    setAside,
    isWhole,
    isNearlyWhole: coverage >= NEARLY_WHOLE,
    isPrefix: (hasStart && inName > 0) || (isWhole && best.isInOrder && inName >= QUALITY.variant),
    isInName: inName >= SURE,
    /** It has every word, or a synonym of it. */
    isExact: least >= SURE,
    isAsTyped: least > QUALITY.synonym,
    /** Its name or address, and not only its surroundings, is what matched. */
    isNamed:
      named > 0 &&
      (setAside === 0 || isIdentified || coverage > (isName && elsewhere > 0 ? PARTLY : MOSTLY)),
  };
}
