import { groupBy } from '../collections.js';
import { addDetails, addRecord } from './details.js';
import { findStrayArticles } from './strayArticles.js';
import { fromOpening, toSummary } from './summaries.js';

const PLACEHOLDER = /^\W*(?:tb[acd]|to ?do|n\/?a|none|unknown)?\W*$/i;

/**
 * Adds what the optional files say to the places, the maintainer's first, unless it names a withheld
 * site. Returns a `{ id, reason }` for each of the maintainer's summaries that was left out.
 */
export function addOptional(places, { details, summaries, gathered }, withheld) {
  const detailsById = groupBy(details, ({ id }) => id);
  const placesById = new Map(places.map((place) => [place.id, place]));
  const written = summaries
    .filter(({ text }) => !PLACEHOLDER.test(text))
    .map((row) => ({ ...row, place: placesById.get(row.id) }));
  const strays = findStrayArticles(written.filter(({ place }) => place));
  const isSafe = (place, ...texts) =>
    place.gap !== 'concealed' && !withheld.mentions.isInProse(place, texts.join(' '));

  /** Gives a row's place its summary, or else says why not. */
  function take(row) {
    const { id, place } = row;
    if (!place) return withheld.ids.has(id) ? 'withheld' : 'unlisted';
    const summary = toSummary(row);
    if (!isSafe(place, summary.text, summary.url)) return 'withheld';
    if (strays.has(row)) return strays.get(row);
    place.summary ??= summary;
    return place.summary.text === summary.text ? null : 'repeated';
  }
  const leftOut = written
    .map((row) => ({ ...row, reason: take(row) }))
    .filter(({ reason }) => reason);

  const namesakes = leftOut.filter(({ reason }) => reason === 'namesake');
  const isOwn = (detail) =>
    !namesakes.some(({ id, link }) => id === detail.id && link === detail.link);
  for (const place of places) {
    const [detail] = detailsById.get(place.id) ?? [];
    const { record, opening } = gathered.get(place.id) ?? {};
    if (detail && isOwn(detail) && isSafe(place, detail.link)) addDetails(place, detail);
    if (record && isSafe(place)) addRecord(place, record);
    place.summary ??=
      opening && isSafe(place, opening.text, opening.url) ? fromOpening(opening) : null;
  }
  return leftOut.map(({ id, reason }) => ({ id, reason }));
}
