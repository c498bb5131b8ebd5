import { MOST_RESULTS } from './order.js';
import { countOf } from '../../utils/format.js';

const quoted = (text) => `“${text}”`;

/** The line above the places found. */
export function resultsText({ places, corrected, setAside, isClose, topic }) {
  if (isClose) {
    const meant = corrected ? ` for ${quoted(corrected)}` : '';
    const lacking = setAside.length > 0 ? `, without ${quoted(setAside.join(' '))}` : '';
    return `Close matches${meant}${lacking}`;
  }
  if (corrected) return `Showing results for ${quoted(corrected)}`;
  if (places.length < MOST_RESULTS) return countOf(places.length, 'place');
  const first = `The first ${places.length} places`;
  return topic ? first : `${first}. Add a town or state to narrow them.`;
}
