import { firstOf, havingAnyOf, matching, namedExactly, namedFrom, textsOf } from './candidates.js';
import { withCorrections, withSplits } from './readQuery.js';
import { everyTermExpression, FIELD } from '../../../domain/search/indexTerms.js';
import { keyStarts, outrunsKey, partKeys, wholeKeys } from '../../../domain/search/keys.js';
import { QUALITY } from '../../../domain/search/meanings.js';
import { MOST_RESULTS } from '../../../domain/search/order.js';
import { scorePlace } from '../../../domain/search/score.js';

// Scoring is the costly part, so each way of finding candidates gives only so many.
const SPARE_STARTS = 4;
const FEW = 16;
const MOST_POSTINGS = 600;
const MOST_CORRECTED_NAMES = 6;
const NAME_FIELDS = [FIELD.name];

/** Collects the entries to score, each once. */
function startPool(register, { position, filters }) {
  const seen = new Set();
  const waiting = [];
  const add = (entries) => {
    for (const entry of entries) {
      if (!seen.has(entry)) waiting.push(entry);
      seen.add(entry);
    }
    return entries;
  };
  const find = (set, limit, from) =>
    set ? firstOf(register, set, limit, { position: from, filters }) : [];
  return {
    add,
    bestKnown: (set) => find(set, MOST_RESULTS),
    addFirst: (set, limit = MOST_RESULTS) => add(find(set, limit, position)),
    addBestKnown: (set) => add(find(set, FEW)),
    takeNew: () => textsOf(register, waiting.splice(0)),
  };
}

function havingAll(terms, fields, leastQuality) {
  const expression = everyTermExpression(terms, fields, leastQuality);
  return expression && matching(expression);
}

/** Every place that has all of the words as they were typed, as a set; null if there can be none. */
export const havingEveryWord = (query) => havingAll(query.needed, query.fields, QUALITY.begun);

function addEveryWordMatches(pool, query) {
  const anywhere = havingEveryWord(query);
  // This stops at the fiftieth, where finding the nearest reads them all.
  const some = pool.bestKnown(anywhere);
  if (some.length < MOST_RESULTS) {
    pool.add(some);
  } else if (
    pool.addFirst(havingAll(query.needed, NAME_FIELDS, QUALITY.begun)).length < MOST_RESULTS
  ) {
    pool.addFirst(anywhere);
    // Among so many, a whole name with its town need not be among the first.
    pool.addBestKnown(namedExactly(partKeys(query.typed)));
  }
}

/** Places that have every word in some sense: as a synonym, a correction or two words. */
function addSynonymMatches(pool, query) {
  if (!query.meanings.some(({ quality, isRun }) => isRun || quality < QUALITY.begun)) return;
  if (pool.addBestKnown(havingAll(query.needed, query.fields)).length < FEW) return;
  const corrected = query.meanings
    .filter(({ corrects }) => corrects)
    .sort((a, b) => b.quality - a.quality || b.uses - a.uses)
    .slice(0, MOST_CORRECTED_NAMES)
    .map(({ corrects, first }) =>
      query.typed.map((word, index) => (index === first ? corrects : word)),
    );
  if (corrected.length > 0) pool.addBestKnown(namedExactly(corrected.flatMap(wholeKeys)));
  pool.addBestKnown(havingAll(query.needed, NAME_FIELDS));
}

/** Places that have what is left without visitors' words, and without a town or house number. */
function addCoreMatches(pool, query, leastQuality) {
  const terms = query.needed;
  const isInRegion = ({ index }) =>
    query.regions.some(({ first, last }) => first > 1 && first <= index && index <= last);
  const isAddress = terms[0].addressRole === 'number';
  const core = terms.filter(
    (term) =>
      term.uses > 0 && !term.isVisitorWord && (isAddress ? term !== terms[0] : !isInRegion(term)),
  );
  if (core.length === terms.length) return;
  pool.addBestKnown(havingAll(core, isAddress ? query.fields : NAME_FIELDS, leastQuality));
}

function addCloseMatches(pool, query) {
  let total = 0;
  const rarest = [...query.needed]
    .sort((a, b) => a.postings - b.postings)
    .filter(({ postings }) => (total += postings) <= MOST_POSTINGS);
  pool.addBestKnown(havingAnyOf(rarest, query.fields));
  pool.addBestKnown(namedExactly(partKeys(query.typed)));
  if (query.typed.length > 2) pool.addBestKnown(namedFrom(wholeKeys(query.typed.slice(0, 2))));
  addCoreMatches(pool, query);
}

const isConvincing = ({ isAsTyped, isPrefix, isNearlyWhole }) =>
  isPrefix || (isAsTyped && isNearlyWhole);

/**
 * The places that may answer a query, scored, and the query that they were scored by. The search
 * widens to slips, and to places that lack words, only if nothing convincing has turned up.
 */
export function scoredPlaces(register, typedQuery, options) {
  const pool = startPool(register, options);
  const { typed } = typedQuery;
  const started = new Set(pool.addFirst(namedFrom(keyStarts(typed)), MOST_RESULTS + SPARE_STARTS));
  const scoreBy = (query, places) =>
    places.map((place) => scorePlace(query, place, started.has(place.id)));

  pool.addBestKnown(namedExactly(wholeKeys(typed)));
  if (started.size < MOST_RESULTS || outrunsKey(typed)) addEveryWordMatches(pool, typedQuery);
  const first = pool.takeNew();
  const scored = scoreBy(typedQuery, first);
  const isFull = scored.filter(({ isExact }) => isExact).length >= MOST_RESULTS;
  if (isFull || options.isSettled) return { query: typedQuery, scored };

  const isConvinced = scored.some(isConvincing);
  const query = (isConvinced ? withSplits : withCorrections)(register, typedQuery);
  if (!isConvinced || scored.length < FEW) addSynonymMatches(pool, query);
  if (isConvinced) addCoreMatches(pool, query, QUALITY.begun);
  else if (typed.length > 1) addCloseMatches(pool, query);
  return {
    query,
    scored: (query === typedQuery ? scored : scoreBy(query, first)).concat(
      scoreBy(query, pool.takeNew()),
    ),
  };
}
