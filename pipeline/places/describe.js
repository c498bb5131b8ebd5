import { STATE_NAMES } from '../../src/data/states.js';
import { isAllowedUrl } from '../../src/domain/privacy/isAllowedUrl.js';
import { withoutPaperwork } from './amendments.js';
import { showCounty } from './counties.js';
import { ownNamesIn, withoutCrossReferences } from './crossReferences.js';
import { makersOf, stylesOf } from './details.js';
import { classify } from './kinds.js';
import { showName } from './names.js';
import { toStateCode } from './stateCodes.js';
import { joinTerms, showArea } from './terms.js';
import { readTown } from './towns.js';

// An address taken from Wikipedia may keep its footnote: "4165 Main St.[6]".
const FOOTNOTE = /\[\d+\]/g;

const NO_ADDRESS =
  /^(?:(?:(?:street )?address|boundaries|location) (?:is |are )?)?(?:unknown|unavailable|none|no (?:street )?address|not (?:applicable|available|given|known|listed))(?: at this time| given| available)?\.?$/i;

function showAddress(cell) {
  const address = cell && withoutCrossReferences(cell).replace(FOOTNOTE, '');
  return NO_ADDRESS.test(address) ? '' : address;
}

/** What its sheet row and its features say about a place, apart from where it is. */
export function describePlace(listing, features, { withheld, isGivenName }) {
  const records = [listing, ...features];
  const listedName = withoutPaperwork(listing.name) || listing.name;
  const name = showName(listedName, isGivenName);
  const stateCode = toStateCode(listing.state);
  const { city, isVicinity } = readTown(listing.city);
  const { kind, isDistrict } = classify(
    name,
    records.map(({ category }) => category),
  );
  // One literal with every field: V8 gives each object made by spreading a hidden class of its own.
  const place = {
    rank: null,
    id: listing.id,
    name,
    listedName: name === listedName ? null : listedName,
    otherNames: null,
    kind,
    isDistrict,
    state: STATE_NAMES[stateCode],
    stateCode,
    county: showCounty(listing.county),
    city,
    isVicinity: city !== '' && (isVicinity || features.some((feature) => feature.isVicinity)),
    address: records.map(({ address }) => showAddress(address)).find(Boolean) ?? null,
    listedDate: listing.listedDate,
    isLandmark: Boolean(listing.landmarkDate) || features.some(({ isLandmark }) => isLandmark),
    landmarkDate: listing.landmarkDate,
    period: joinTerms(listing.periods),
    significance: joinTerms(listing.areas.map(showArea)),
    acreage: listing.acreage > 0 ? listing.acreage : null,
    parkName: listing.parkName || null,
    nominationUrl: records.find(({ link }) => link && isAllowedUrl(link))?.link ?? null,
    architect: makersOf(listing),
    style: stylesOf(listing),
    yearBuilt: null,
    detailsFields: null,
    detailsUrl: null,
    summary: null,
    distinction: null,
    lat: null,
    lon: null,
    boundary: null,
    gap: null,
  };
  const isSafe = (label) => !withheld.mentions.isInLabel(place, label);
  const isSafeName = (other) => isSafe(other) && !withheld.isWithheldName(stateCode, other);
  if (place.address && !isSafe(place.address)) place.address = null;
  place.otherNames = joinTerms(ownNamesIn(listing.otherNames).filter(isSafeName));
  return place;
}
