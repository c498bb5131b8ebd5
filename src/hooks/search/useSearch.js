import { useEffect, useMemo, useState } from 'react';
import { departuresOf, explainMatch } from '../../domain/search/explain.js';
import { isLongEnough } from '../../domain/search/typedText.js';
import { tallyRegion } from '../../services/register/regions.js';
import { searchPlaces } from '../../services/register/search/searchPlaces.js';
import { tallySearch } from '../../services/register/search/tallySearch.js';
import { wholeResults } from '../../services/register/search/wholeResults.js';
import { useFilters } from '../filters/useFilters.js';
import { useRegister } from '../common/useRegister.js';

const DEBOUNCE_MS = 100;

// A first search prepares its statements and reads the index from disk. This one looks in every
// way, and runs while the keyboard is still opening.
const WARM_UP_TEXT = 'old mills rooad tour';
const WARM_UP_DELAY_MS = 150;

function search(register, text, options) {
  if (!isLongEnough(text)) return null;
  const found = searchPlaces(register, text, options);
  return {
    ...found,
    ...departuresOf(found),
    text,
    readWholeSet: () => wholeResults(register, found, options),
    explain: (place) => explainMatch(place, found.query),
  };
}

/**
 * The `results` for the text once typing pauses (null while it is too short to search for), and the
 * `tally` for FilterBar. Searching is synchronous, so an old answer can never replace a newer one.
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
  const results = useMemo(
    () => search(register, settled, { position, filters }),
    [register, settled, position, filters],
  );
  const tally = (others, field) =>
    results
      ? tallySearch(register, settled, { position, filters: others })
      : tallyRegion(register, {}, others, field);
  return { results, tally };
}
