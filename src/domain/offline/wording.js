import { countOf, formatBytes, formatCount } from '../../utils/format.js';
import { bytesOf, MOST_KEPT_PHOTOS } from './contents.js';
import { refNumbersOf, unfinishedAmong } from './packs.js';

// The Library allows 16 catalog requests a minute, and most places take two.
const PLACES_A_MINUTE = 8;
const MINUTES_AN_HOUR = 60;

const sizeOf = (contents, refNumbers) => formatBytes(bytesOf(contents, refNumbers));

function leastTime(count) {
  const minutes = Math.ceil(count / PLACES_A_MINUTE);
  const hours = Math.round(minutes / MINUTES_AN_HOUR);
  return hours >= 2 ? countOf(hours, 'hour') : countOf(minutes, 'minute');
}

export const offerText = (count) =>
  `Keeps the nomination and up to ${MOST_KEPT_PHOTOS} photographs of ${count === 1 ? 'this place' : `each of these ${formatCount(count)} places`} on this phone. ` +
  `Allow ${leastTime(count)} or more, and a few megabytes of data a place.`;

/** "7 nominations and 31 photographs are on this phone (4.2 MB). 1 of 8 places still to finish." */
export function standingText(contents, id, places) {
  const total = (part) =>
    places.reduce(
      (sum, { refNumber }) => sum + (contents.places[refNumber]?.[part]?.count ?? 0),
      0,
    );
  const kept = `${countOf(total('nomination'), 'nomination')} and ${countOf(total('photos'), 'photograph')}`;
  const left = unfinishedAmong(contents, id, places).length;
  const rest =
    left === 0
      ? ''
      : ` ${formatCount(left)} of ${countOf(places.length, 'place')} still to finish.`;
  if (total('nomination') + total('photos') === 0) {
    return `Nothing of ${places.length === 1 ? 'this place' : 'these places'} is on this phone.${rest}`;
  }
  return `${kept} are on this phone (${sizeOf(contents, refNumbersOf(places))}).${rest}`;
}

/** "8 places · 4.2 MB". */
export function packSizeText(contents, id) {
  const { refNumbers } = contents.packs[id];
  return `${countOf(refNumbers.length, 'place')} · ${sizeOf(contents, refNumbers)}`;
}

export const leftoversText = (contents, leftovers) =>
  `${countOf(leftovers.length, 'place')} no longer in this list still ${leftovers.length === 1 ? 'takes' : 'take'} ${sizeOf(contents, leftovers)}.`;
