import { passing } from './candidates.js';
import { havingEveryWord } from './scoredPlaces.js';
import { searchPlaces } from './searchPlaces.js';
import { MOST_RESULTS } from '../../../domain/search/order.js';

/** The `kind` and `style` of every place that a text finds, those past the fiftieth too. */
export function tallySearch(register, text, { position, filters }) {
  const { places, query, topic } = searchPlaces(register, text, { position, filters });
  if (places.length < MOST_RESULTS) return places;
  const rows = [query && havingEveryWord(query), topic?.set].filter(Boolean).flatMap((set) => {
    const { sql, params } = passing(set, filters, { readsPlace: true });
    return register.all(`SELECT Place.rank, kind, style ${sql}`, params);
  });
  return [...new Map([...places, ...rows].map((place) => [place.rank, place])).values()];
}
