import { formatDate } from '../../utils/format.js';
import { localityOf } from './placeText.js';
import { recordPageUrl } from './recordLinks.js';

/** "351 Farmington Ave., Hartford, Connecticut", as a maps app reads it. */
export const postalAddressOf = ({ address, city, state }) =>
  [address, city, state].filter(Boolean).join(', ');

/** A note that cites the listing, with only what the federal record says. */
export function citationOf(place) {
  const { name, refNumber, listedDate } = place;
  const listed = listedDate ? `, listed ${formatDate(listedDate)}` : '';
  return (
    `National Park Service, “${name},” ${localityOf(place)}, National Register of Historic Places, ` +
    `reference no. ${refNumber}${listed}, ${recordPageUrl(place)}`
  );
}

/** A message for someone who may not have the app. */
export const messageAbout = (place) =>
  [
    place.name,
    [place.address, localityOf(place)].filter(Boolean).join(', '),
    place.isLandmark
      ? 'A National Historic Landmark'
      : 'On the National Register of Historic Places',
    recordPageUrl(place),
  ].join('\n');
