import { foldText } from '../../src/utils/fold.js';
import { formatDate } from '../../src/utils/format.js';
import { bearingDegrees, distanceMeters } from '../../src/utils/geo.js';
import { groupBy } from '../collections.js';

const LONGEST_ADDRESS = 40;
// Pins closer than this may be one building, placed twice.
const FEWEST_METERS_APART = 100;
const SIDES = ['Northern', 'Eastern', 'Southern', 'Western'];

// A landmark designation can have a number of its own, beside the listing's.
const isDesignation = ({ landmarkDate, listedDate }) => landmarkDate && !listedDate;

function sideOf(place, others) {
  if ([place, ...others].some(({ lat }) => lat === null)) return null;
  const sides = others.map(
    (other) =>
      distanceMeters(other, place) >= FEWEST_METERS_APART &&
      SIDES[Math.round(bearingDegrees(other, place) / 90) % SIDES.length],
  );
  const [side] = sides;
  if (!side || sides.some((each) => each !== side)) return null;
  return others.length === 1 ? `${side} of two` : `${side}most of ${others.length + 1}`;
}

/** Ways to describe a listing, from the most helpful down. */
const DESCRIPTIONS = [
  (place) => isDesignation(place) && `Landmark designation, ${place.landmarkDate.slice(0, 4)}`,
  ({ address }) => address?.length <= LONGEST_ADDRESS && address,
  ({ county }, others) => county && others.every((other) => other.county) && `County: ${county}`,
  ({ listedDate }) => listedDate && `Listed ${listedDate.slice(0, 4)}`,
  ({ yearBuilt }) => yearBuilt && `Built ${yearBuilt}`,
  sideOf,
  (place) => isDesignation(place) && `Landmark designation, ${formatDate(place.landmarkDate)}`,
  ({ listedDate }) => listedDate && `Listed ${formatDate(listedDate)}`,
  (place) => isDesignation(place) && `Landmark designation no. ${place.id}`,
  ({ id }) => `Reference no. ${id}`,
];

function distinguish(namesakes) {
  for (const describe of DESCRIPTIONS) {
    const othersOf = (place) => namesakes.filter((other) => other !== place);
    const texts = namesakes.map((place) => describe(place, othersOf(place)) || '');
    const keys = texts.map(foldText);
    namesakes.forEach((place, index) => {
      const key = keys[index];
      if (key && keys.indexOf(key) === keys.lastIndexOf(key)) place.distinction ??= texts[index];
    });
  }
}

/** Gives each place that shares its name and town with another the words that tell it apart. */
export function addDistinctions(places) {
  const keyOf = ({ stateCode, city, name }) => `${stateCode} ${city}\n${name.toLowerCase()}`;
  for (const namesakes of groupBy(places, keyOf).values()) {
    if (namesakes.length > 1) distinguish(namesakes);
  }
}
