import { runsOf } from '../../../domain/search/phrases.js';
import { END } from '../../../domain/search/keys.js';

const MOST_BEGUN = 2;

const COLUMNS = `'kind', kind, 'title', title, 'count', count, 'stateCode', stateCode,
  'lat', lat / 1e3, 'lon', lon / 1e3, 'reachMeters', reach * 1e3, 'members', members`;

const NAMED = `
  SELECT json_group_array(json_object('run', typed.key, ${COLUMNS})) AS phrases
  FROM json_each(?) AS typed CROSS JOIN SearchPhrase ON phrase = typed.value`;

/** The regions that are offered before their names are finished. An index holds just these. */
export const IS_LARGE_REGION = "count >= 25 AND kind IN ('state', 'town', 'county')";

const REGIONS_BEGINNING = `
  SELECT json_group_array(json_object(${COLUMNS})) AS phrases FROM (
    SELECT * FROM SearchPhrase INDEXED BY LargeRegion WHERE phrase > ? || '' AND phrase < ? || ''
    AND ${IS_LARGE_REGION} ORDER BY count DESC LIMIT ${MOST_BEGUN})`;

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
export const regionsBeginning = (register, key) =>
  JSON.parse(register.get(REGIONS_BEGINNING, [key, key + END]).phrases);
