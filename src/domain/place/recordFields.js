import { KINDS } from '../../data/kinds.js';
import { countOf, formatDate } from '../../utils/format.js';
import { itemsOf } from './placeText.js';

function landmarkStatus({ isLandmark, landmarkDate }) {
  if (!isLandmark) return 'No';
  return landmarkDate ? `Yes, since ${formatDate(landmarkDate)}` : 'Yes';
}

const FIELDS = [
  ['address', 'Address'],
  ['county', 'County'],
  ['parkName', 'National park'],
  ['kind', 'Kind', ({ kind }) => KINDS[kind].label],
  ['listedDate', 'Listed', ({ listedDate }) => listedDate && formatDate(listedDate)],
  ['isLandmark', 'National Historic Landmark', landmarkStatus],
  ['architect', 'Architect or builder'],
  ['style', 'Style'],
  ['yearBuilt', 'Year built'],
  ['period', 'Period'],
  ['significance', 'Significance'],
  ['acreage', 'Area', ({ acreage }) => acreage >= 1 && countOf(Math.round(acreage), 'acre')],
  ['listedName', 'Listed as'],
  ['otherNames', 'Other names'],
  ['refNumber', 'Reference number'],
];

/**
 * The fields that a place has, as `{ field, label, value, isFederal }`. Details that were added
 * from another source are not the federal record.
 */
export function recordFields(place) {
  const added = itemsOf(place.detailsFields);
  return FIELDS.flatMap(([field, label, describe]) => {
    const value = describe ? describe(place) : place[field];
    return value ? { field, label, value: String(value), isFederal: !added.includes(field) } : [];
  });
}
