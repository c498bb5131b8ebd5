import { findPlace } from '../../src/services/register/places.js';

/** Eight buildings, in any register, whose files come from NPGallery and a search of the Library. */
export const eightStops = (register) =>
  register
    .all(
      `SELECT id FROM Place WHERE kind = 'building' AND lat IS NOT NULL AND nominationUrl IS NULL
       AND id NOT IN (SELECT placeId FROM PlaceSurvey) AND length(name) > 12 ORDER BY id LIMIT 8`,
    )
    .map(({ id }) => findPlace(register, id));
