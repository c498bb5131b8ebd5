import { useEffect, useMemo, useState } from 'react';
import { correctedTexts, explainMatch } from '../../services/register/search/explain.js';
import { isLongEnough } from '../../services/register/search/query.js';
import { MOST_RESULTS } from '../../services/register/search/ranking.js';
import { searchPlaces } from '../../services/register/search/searchPlaces.js';
import { useFilters } from '../filters/useFilters.js';
import { useRegister } from '../common/useRegister.js';

const DEBOUNCE_MS = 100;

// A first search prepares its statements and reads the index from disk. This one reaches most
// tiers, and runs while the keyboard is still opening.
const WARM_UP_TEXT = 'old mill road';
const WARM_UP_DELAY_MS = 150;

function search(register, text, options) {
  if (!isLongEnough(text)) return null;
  const found = searchPlaces(register, text, options);
  return {
    ...found,
    text,
    isCut: found.places.length === MOST_RESULTS,
    corrections: correctedTexts(found),
    explain: (place) => explainMatch(place, found.readings),
  };
}

/**
 * The results for the text once typing pauses; null while it is too short to search for.
 * Searching is synchronous, so an old answer can never replace a newer one.
 */
export function useSearch(text, position) {
  const register = useRegister();
  const { filters } = useFilters();
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => search(register, WARM_UP_TEXT), WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [register]);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return useMemo(
    () => search(register, settled, { position, filters }),
    [register, settled, position, filters],
  );
}
