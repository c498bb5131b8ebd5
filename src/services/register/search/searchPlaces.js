import { hasFilters } from '../filters.js';
import { SUMMARY_COLUMNS, toSummary } from '../places.js';
import { firstOf } from './candidates.js';
import { nearlyNamed, roadResults } from './namedSets.js';
import { readQuery } from './readQuery.js';
import { regionResults } from './regionResults.js';
import { scoredPlaces } from './scoredPlaces.js';
import { findTopic } from './topics.js';
import { rankOfEntry } from '../../../domain/search/indexTerms.js';
import { END } from '../../../domain/search/keys.js';
import { inOrder, MOST_RESULTS, worthShowing } from '../../../domain/search/order.js';
import { pastedPosition, pastedReference } from '../../../domain/search/pasted.js';
import { withoutNearMe } from '../../../domain/search/topics/question.js';
import { typedWords } from '../../../domain/search/typedText.js';

const FIELDS = [...SUMMARY_COLUMNS.split(', '), 'address', 'otherNames', 'aliases'].map(
  (column) => `'${column.replace('Place.', '')}', ${column}`,
);

// One JSON text crosses from SQLite far sooner than 50 rows of 18 columns.
const ROWS = `
  SELECT json_group_array(json_object(${FIELDS})) AS places FROM json_each(?) AS wanted
  CROSS JOIN Place ON Place.rank = wanted.value LEFT JOIN SearchText ON placeRank = Place.rank`;

const rowsOf = (register, ranks) =>
  ranks.length === 0
    ? []
    : JSON.parse(register.get(ROWS, [JSON.stringify(ranks)]).places).map(toSummary);

const NOTHING = {
  places: [],
  regions: [],
  roads: [],
  topic: null,
  respelled: null,
  point: null,
  query: null,
  best: null,
  isHiddenByFilters: false,
};

/** The place with a reference number, then those whose numbers go on from it. */
function searchByNumber(register, figures, { filters }) {
  const set = {
    sql: 'SELECT rank AS entry, id AS number FROM Place WHERE id = ? OR (id >= ? AND id < ?)',
    params: [figures.padStart(8, '0'), figures, figures + END],
    order: 'number',
  };
  return {
    ...NOTHING,
    places: rowsOf(register, firstOf(register, set, MOST_RESULTS, { filters })),
  };
}

/** A topic's places follow the names that match best, and lead the rest if the set was meant. */
function withTopic(register, matches, topic, options) {
  const leads = ({ isPrefix, isExact, isNearlyWhole, setAside }) =>
    isPrefix || (isNearlyWhole && setAside === 0 && !topic.isPlaced) || (isExact && !topic.isMeant);
  const entriesOf = (some) => some.map(({ place }) => place.id);
  const leading = entriesOf(matches.filter(leads));
  if (leading.length >= MOST_RESULTS) return leading;
  return [
    ...leading,
    ...firstOf(register, topic.set, MOST_RESULTS, options),
    ...entriesOf(matches),
  ];
}

function searchByWords(register, typed, options) {
  const typedQuery = readQuery(register, typed);
  const typedTopic = findTopic(register, typedQuery, options);
  if (typedTopic?.isNearMe || typedTopic?.needsPosition) {
    const ranks = firstOf(register, typedTopic.set, MOST_RESULTS, options).map(rankOfEntry);
    return { ...NOTHING, topic: typedTopic, places: rowsOf(register, ranks) };
  }
  // Nearer places come first anyway.
  const sought = withoutNearMe(typed);
  if (sought.length > 0 && sought !== typed) return searchByWords(register, sought, options);

  const isSettled = typedTopic?.isMeant;
  const { query, scored } = scoredPlaces(register, typedQuery, { ...options, isSettled });
  const matches = inOrder(worthShowing(scored, query), options.position);
  const named = {
    topic: typedTopic,
    regions: regionResults(register, query, options.position),
    ...(!typedTopic && !matches[0]?.isPrefix && nearlyNamed(register, query, options)),
  };
  const entries = named.topic
    ? withTopic(register, matches, named.topic, options)
    : matches.map(({ place }) => place.id);
  const ranks = [...new Set(entries)].slice(0, MOST_RESULTS).map(rankOfEntry);
  const best = matches.length > 0 && matches[0].place.id === entries[0] ? matches[0] : null;
  return { ...NOTHING, ...named, places: rowsOf(register, ranks), query, best };
}

function search(register, text, options) {
  const point = pastedPosition(text);
  if (point) return { ...NOTHING, point };
  const figures = pastedReference(text);
  if (figures) return searchByNumber(register, figures, options);
  const typed = typedWords(text);
  if (typed.length === 0) return NOTHING;
  return { ...searchByWords(register, typed, options), roads: roadResults(register, text) };
}

const isSure = ({ places, best }) => places.length > 0 && (best?.isExact ?? true);

/**
 * Searches the register in people's own words. Gives:
 * - `places`: up to 50 summaries, best first, with `address`, `otherNames` and `aliases`;
 * - `regions`, `roads`, `topic` and `point`: what else the text names;
 * - `query`, how the `best` place scored, and a topic as `respelled`, to explain the results by;
 * - `isHiddenByFilters`: whether only the filters keep the list empty.
 */
export function searchPlaces(register, text, { position, filters } = {}) {
  if (!hasFilters(filters)) return search(register, text, { position });
  const found = search(register, text, { position, filters });
  if (isSure(found)) return found;
  // A name that the filters hide must not give way to others that are only like it.
  const unfiltered = search(register, text, { position });
  const isHidden = found.places.length === 0 ? unfiltered.places.length > 0 : isSure(unfiltered);
  return isHidden ? { ...found, places: [], best: null, isHiddenByFilters: true } : found;
}
