import { formatDate } from '../../utils/format.js';
import { localityOf } from '../place/placeText.js';
import { choosePassages } from './choosePassages.js';
import { cutIntoPassages } from './passages.js';

const MOST_CAPTIONS = 12;
const LONGEST_CAPTION = 400;

const linesOf = (fields) =>
  Object.entries(fields)
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n\n');

/** The federal record alone: details that the register took from elsewhere cannot be cited. */
export function recordSource(place) {
  const federal = (field) => (place.detailsFields?.includes(field) ? null : place[field]);
  const text = linesOf({
    Name: place.name,
    'Other names': place.otherNames,
    Category: place.kind,
    Address: place.address,
    Location: localityOf(place),
    County: place.county,
    'Listed in the National Register of Historic Places':
      place.listedDate && formatDate(place.listedDate),
    'Designated a National Historic Landmark':
      place.isLandmark && (place.landmarkDate ? formatDate(place.landmarkDate) : 'yes'),
    'Reference number': place.refNumber,
    'Architect or builder': federal('architect'),
    'Architectural style': federal('style'),
    'Year built': federal('yearBuilt'),
    'Period of significance': place.period,
    'Areas of significance': place.significance,
    'Area in acres': place.acreage,
    'National park': place.parkName,
  });
  return { id: 'R', type: 'record', text };
}

const photoSource = (photo, index) => ({
  id: `P${index + 1}`,
  type: 'photo',
  text: linesOf({
    'Library of Congress caption': photo.title.slice(0, LONGEST_CAPTION),
    Date: photo.date,
  }),
  photo,
});

/**
 * Everything that one view may cite, as `{ id, type, text }`: `shared` by all six views, and
 * `forView`. `isPartial` says that the budget left some of the nomination out.
 */
export function gatherSources(place, photos, view, { nomination, pdfBase64 }) {
  const passages = nomination?.status === 'text' ? cutIntoPassages(nomination.pages, place) : [];
  const { shared, forView } = choosePassages(passages, {
    sections: nomination?.sections ?? {},
    place,
    view,
  });
  return {
    shared: [
      recordSource(place),
      ...shared,
      ...(pdfBase64
        ? [{ id: 'PDF', type: 'file', text: 'The nomination, as a scanned file.' }]
        : []),
      // Last, so that a view made while the Library is slow still shares most of the prefix.
      ...photos.slice(0, MOST_CAPTIONS).map(photoSource),
    ],
    forView,
    isPartial: shared.length + forView.length < passages.length,
  };
}
