import { runsOf } from '../../../domain/search/phrases.js';
import { END } from '../../../domain/search/keys.js';

const COLUMNS = `'kind', kind, 'title', title, 'count', count, 'stateCode', stateCode,
  'lat', lat / 1e3, 'lon', lon / 1e3, 'reachMeters', reach * 1e3, 'members', members`;

const NAMED = `
  SELECT json_group_array(json_object('run', typed.key, ${COLUMNS})) AS phrases
  FROM json_each(?) AS typed CROSS JOIN SearchPhrase ON phrase = typed.value`;

const REGIONS_BEGINNING = `
  SELECT json_group_array(json_object(${COLUMNS})) AS phrases FROM (
    SELECT * FROM SearchPhrase WHERE phrase > ? AND phrase < ? AND count >= ?
    AND kind IN ('state', 'town', 'county') ORDER BY count DESC LIMIT ?)`;

/** The regions and topics that runs of the typed words name, each with its `first` and `last` word. */
export function phrasesAmong(register, typed) {
  const runs = runsOf(typed);
  const keys = JSON.stringify(runs.map(({ key }) => key));
  return JSON.parse(register.get(NAMED, [keys]).phrases).flatMap((phrase) => {
    const { first, last, isPlural } = runs[phrase.run];
    // "Adams" is not the town of Adam.
    if (isPlural && phrase.kind !== 'type' && phrase.kind !== 'theme' && phrase.kind !== 'style')
      return [];
    return Object.assign(phrase, { first, last, isPlural });
  });
}

/** The largest towns, counties and states whose names go on from `key`. */
export const regionsBeginning = (register, key, { leastPlaces, limit }) =>
  JSON.parse(register.get(REGIONS_BEGINNING, [key, key + END, leastPlaces, limit]).phrases);
