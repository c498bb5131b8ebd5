import { isWikipedia } from '../../src/domain/place/wikipedia.js';
import { joinTerms, showRecordedMaker, showStyle, withoutBlanks } from './terms.js';

export const DETAIL_FIELDS = ['architect', 'style', 'yearBuilt'];

export const makersOf = ({ architects }) => joinTerms(withoutBlanks(architects));
export const stylesOf = ({ styles }) => joinTerms(withoutBlanks(styles).map(showStyle));

// Extracts name an article's second infobox "Article__Box__1", and Wikipedia has no such page.
const toArticle = (link) => (isWikipedia(link) ? link.replace(/__.*/, '') : link);

/** Fills what the sheet leaves blank from details.csv, and names those fields as not federal. */
export function addDetails(place, detail) {
  const offered = {
    architect: makersOf(detail),
    style: stylesOf(detail),
    yearBuilt: detail.yearBuilt,
  };
  const added = DETAIL_FIELDS.filter((field) => offered[field] && !place[field]);
  if (added.length === 0) return;
  for (const field of added) place[field] = offered[field];
  place.detailsFields = added;
  place.detailsUrl = detail.link && toArticle(detail.link);
}

/** Fills what is still blank from a gathered record page, which is the federal record. */
export function addRecord(place, record) {
  place.architect ??= makersOf({ architects: record.architects.map(showRecordedMaker) });
  place.style ??= stylesOf(record);
  place.period ??= joinTerms(record.periods);
}
