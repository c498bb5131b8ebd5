import { areNamesakes } from '../../utils/nameAgreement.js';

/** The Library's ids of the surveys matched to a place when the register was built, best first. */
export function surveyIdsOf(register, { refNumber }) {
  const row = register.get('SELECT surveyIds FROM PlaceSurvey WHERE placeId = ?', [refNumber]);
  return row?.surveyIds.split(' ') ?? [];
}

/** An amendment with no position may be of a withheld site, which a survey would give away. */
export const isUnsearchable = (register, { name, lat }) =>
  lat === null && /boundary (in|de)crease/i.test(name);

export const hasNamesakeInTown = (register, place) =>
  register
    .all('SELECT name FROM Place WHERE stateCode = ? AND city = ? AND id != ? AND name = ?', [
      place.stateCode,
      place.city,
      place.refNumber,
      place.name,
    ])
    .some(({ name }) => areNamesakes(name, place.name));
