import { nearnessTo, readLocality, readText, WORTH } from './evidence.js';
import { fameOfEntry } from './indexTerms.js';
import { QUALITY } from './meanings.js';

const BONUS = {
  coverage: 0.3,
  fame: 0.24,
  everyWord: 0.05,
  noGuess: 0.05,
  order: 0.03,
  wholeName: 0.04,
};
// What a word costs that the place lacks, as a share of its weight.
const COST = { visitorWord: 0.2, afterName: 0.4, otherRegion: 0.8, otherThing: 1.5, ruledOut: 4 };
const NEARLY_WHOLE = 0.7;
const MOST_WORDS_REWARDED = 5;
const HALF = 0.5;
const FAMOUS = 0.5;
// A word of this quality is had and not guessed at; one below FAINT is set aside.
const SURE = 0.795;
const FAINT = 0.3;

/** Each name's and the address's reading, and the `best` of them. */
function readTexts(query, place) {
  const { terms } = query;
  const texts = [];
  let best = null;
  const read = (text, worth) => {
    const reading = readText(query, text);
    if (!reading) return;
    let weight = 0;
    for (let index = 0; index < terms.length; index += 1) {
      weight += terms[index].weight * reading.qualities[index];
    }
    reading.worth = worth;
    reading.share = weight / query.weight;
    reading.merit = worth * reading.share * (1 + reading.coverage);
    texts.push(reading);
    if (!best || reading.merit > best.merit) best = reading;
  };
  read(place.name, WORTH.name);
  if (place.otherNames) for (const name of place.otherNames.split('|')) read(name, WORTH.otherName);
  if (place.address) read(place.address, WORTH.address);
  return { best, texts };
}

function raise(qualities, reading, worth) {
  for (let index = 0; reading && index < qualities.length; index += 1) {
    const quality = reading.qualities[index] * worth;
    if (quality > qualities[index]) qualities[index] = quality;
  }
}

/** Adds what the rest of the record says to what the best text says. Gives the words only nearby. */
function addSurroundings(query, place, texts, qualities) {
  for (const text of texts) {
    // A word of a street's name is a coincidence unless a street was asked for.
    const isChance = text.worth === WORTH.address && !query.namesAddress;
    raise(qualities, text, isChance ? WORTH.about : WORTH.aside);
  }
  raise(qualities, readLocality(query, place), WORTH.locality);
  if (place.about) raise(qualities, readText(query, place.about), WORTH.about);
  for (const region of query.regions) {
    if (qualities[region.first] >= WORTH.aside && qualities[region.last] >= WORTH.aside) continue;
    const nearness = nearnessTo(region, place);
    for (let index = region.first; index <= region.last; index += 1) {
      if (nearness > qualities[index]) qualities[index] = nearness;
    }
  }
}

/** The least quality with which a text has the words that are needed. */
function leastQuality(terms, qualities) {
  let least = 1;
  for (let index = 0; index < terms.length; index += 1) {
    if (!terms[index].isOptional && qualities[index] < least) least = qualities[index];
  }
  return least;
}

/** Whether a text has every typed word but the links, and has the last one whole. */
function isAllOf(terms, qualities) {
  const isBegun = qualities.at(-1) === QUALITY.begun || qualities.at(-1) === QUALITY.finished;
  return !isBegun && terms.every(({ isLink, index }) => isLink || qualities[index] >= FAINT);
}

function costOfLacking(term, isAfterName, lackedLast) {
  if (term.isDecisive) return COST.ruledOut;
  if (term.isVisitorWord) return COST.visitorWord;
  if (term.isThing) return COST.otherThing;
  if (!isAfterName) return 1;
  // A run of words after a name is one remark, such as the name of a neighborhood.
  if (lackedLast) return COST.visitorWord;
  return term.isRegion ? COST.otherRegion : COST.afterName;
}

/**
 * The one score of a place for a query: the share of the typed words that it accounts for, rare
 * words counting most, plus bonuses for how much of its name they cover and how well known it is.
 */
export function scorePlace(query, place, hasStart) {
  const { terms } = query;
  const { best, texts } = readTexts(query, place);
  const fame = fameOfEntry(place.id);
  const coverage = best?.coverage ?? 0;
  const isName = best !== null && best.worth > WORTH.address;
  const inName = isName ? leastQuality(terms, best.qualities) : 0;

  const qualities = new Array(terms.length).fill(0);
  raise(qualities, best, best?.worth);
  if (inName < QUALITY.begun) addSurroundings(query, place, texts, qualities);

  const isIdentified = isName ? coverage >= NEARLY_WHOLE : terms[0].isDecisive;
  let [found, asked, named, setAside] = [0, 0, 0, 0];
  for (let index = 0; index < terms.length; index += 1) {
    const term = terms[index];
    const lackedLast = (setAside << 1) & (1 << index);
    const isAfterName = isIdentified && named >= (fame > FAMOUS ? 1 : 2);
    const missing = term.weight * costOfLacking(term, isAfterName, lackedLast);
    if (qualities[index] >= FAINT) {
      // A faint match is never worse than none.
      found += term.weight * qualities[index];
      asked +=
        term.weight * qualities[index] + Math.min(missing, term.weight) * (1 - qualities[index]);
    } else {
      asked += missing;
      if (!term.isOptional) setAside |= 1 << index;
    }
    if (best?.qualities[index] > 0 && !term.isOptional) named += 1;
  }

  const isExact = leastQuality(terms, qualities) >= SURE;
  const isWhole = isName && best.isCovered && isAllOf(terms, best.qualities);
  return {
    place,
    score:
      found / asked +
      BONUS.coverage * coverage * Math.min(1, (best?.share ?? 0) * 2) +
      (setAside === 0 ? BONUS.everyWord : 0) +
      (isExact ? BONUS.noGuess : 0) +
      BONUS.fame * fame +
      (best?.isInOrder ? BONUS.order : 0) +
      (isWhole
        ? BONUS.wholeName *
          Math.min(named, MOST_WORDS_REWARDED) *
          (best.worth === WORTH.name ? 1 : HALF)
        : 0),
    setAside,
    isWhole,
    isNamed:
      named > 0 && (isName ? setAside === 0 || coverage > HALF : isIdentified || setAside === 0),
    isInName: inName >= SURE,
    isExact,
    isAsTyped: leastQuality(terms, qualities) > QUALITY.synonym,
    isNearlyWhole: coverage >= NEARLY_WHOLE,
    isPrefix: (hasStart && inName > 0) || (isWhole && best.isInOrder && inName >= QUALITY.variant),
  };
}
