import { foldText } from '../../utils/fold.js';

export const LIBRARY = 'https://www.loc.gov';

export const itemPageUrl = (itemId) => `${LIBRARY}/item/${itemId}/`;

/** Plain words only, so that nothing in a name can act as a search operator. */
export function searchWords({ name, city, state }) {
  const subject = name.replace(/\(.*?\)|\b(national )?historic(al)? \w+\s*$/gi, ' ');
  return foldText(`${subject} ${city || state}`);
}

/** The Library's own search page for a place, to open in a browser. */
export const librarySearchUrl = (place) =>
  `${LIBRARY}/photos/?q=${encodeURIComponent(searchWords(place))}`;
