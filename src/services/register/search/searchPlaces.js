import { summariesOf } from '../summaries.js';
import { hasFilters } from '../filters.js';
import { numbered, numberedFrom } from './matches.js';
import { parseQuery } from './query.js';
import { startRanking } from './ranking.js';
import { repairsOf } from './repairs.js';
import { collect, TIERS } from './tiers.js';

const REFERENCE_NUMBER = /^(?:(?:nrhp|nris|ref|reference|no|number) )*(\d{6,9})$/;

function collectAsTyped(register, ranking, words, text) {
  const figures = REFERENCE_NUMBER.exec(words.map((word) => word.text).join(' '))?.[1];
  if (figures) ranking.add(numbered(figures));
  collect(register, ranking, { words, tiers: TIERS.all, typedLength: text.trim().length });
  if (figures) ranking.add(numberedFrom(figures));
  return ranking.ranks.size > 0;
}

/** The readings that found something, from the first round of repairs in which any did. */
function collectRepaired(register, ranking, words) {
  for (const round of repairsOf(register, words)) {
    const useful = round.filter((repair) => {
      const before = ranking.ranks.size;
      collect(register, ranking, repair);
      return ranking.ranks.size > before;
    });
    if (useful.length > 0) return useful.map((repair) => repair.words);
  }
  return [];
}

/**
 * Searches names, other names, addresses, towns and reference numbers. Gives:
 * - `places`: up to 50 summaries, best first, with `address` and `otherNames`;
 * - `readings`: the lists of words that found them, for `explainMatch`;
 * - `isHiddenByFilters`: whether only the filters keep the list empty.
 */
export function searchPlaces(register, text, { position, filters } = {}) {
  const words = parseQuery(text);
  if (words.length === 0) return { places: [], readings: [], isHiddenByFilters: false };

  const ranking = startRanking(register, { position, filters });
  let readings = [words];
  if (!collectAsTyped(register, ranking, words, text)) {
    // A name that the filters hide is no slip, and must not be corrected into another.
    if (hasFilters(filters)) {
      const isHidden = collectAsTyped(register, startRanking(register, {}), words, text);
      if (isHidden) return { places: [], readings, isHiddenByFilters: true };
    }
    readings = collectRepaired(register, ranking, words);
  }
  return { places: summariesOf(register, [...ranking.ranks]), readings, isHiddenByFilters: false };
}
