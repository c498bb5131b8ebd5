import { STATE_NAMES } from '../../src/data/states.js';
import { isAllowedUrl } from '../../src/domain/privacy/isAllowedUrl.js';
import { withoutPaperwork } from './amendments.js';
import { showCounty } from './counties.js';
import { ownNamesIn, withoutCrossReferences } from './crossReferences.js';
import { classify } from './kinds.js';
import { showName } from './names.js';
import { toStateCode } from './stateCodes.js';
import { joinTerms, showArea, showStyle, withoutBlanks } from './terms.js';
import { readTown } from './towns.js';

// An address taken from Wikipedia may keep its footnote: "4165 Main St.[6]".
const FOOTNOTE = /\[\d+\]/g;

const NO_ADDRESS =
  /^(?:(?:(?:street )?address|boundaries|location) (?:is |are )?)?(?:unknown|unavailable|none|no (?:street )?address|not (?:applicable|available|given|known|listed))(?: at this time| given| available)?\.?$/i;

function showAddress(cell) {
  const address = cell && withoutCrossReferences(cell).replace(FOOTNOTE, '');
  return NO_ADDRESS.test(address) ? '' : address;
}

const makersOf = ({ architects }) => joinTerms(withoutBlanks(architects));
const stylesOf = ({ styles }) => joinTerms(withoutBlanks(styles).map(showStyle));

export const DETAIL_FIELDS = ['architect', 'style', 'yearBuilt'];

/** The fields that details.csv fills where the federal record is silent. */
function addDetails(place, detail) {
  const offered = {
    architect: makersOf(detail),
    style: stylesOf(detail),
    yearBuilt: detail.yearBuilt,
  };
  const added = DETAIL_FIELDS.filter((field) => offered[field] && !place[field]);
  if (added.length === 0) return;
  for (const field of added) place[field] = offered[field];
  place.detailsFields = added;
  place.detailsUrl = detail.link;
}

/** Everything about a place but where it is, from its sheet row, its features and its details. */
export function describePlace(listing, features, detail, { withheld, isGivenName }) {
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
    otherNames: joinTerms(
      ownNamesIn(listing.otherNames).filter((other) => !withheld.isWithheldName(stateCode, other)),
    ),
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
  if (place.address && withheld.mentions.isInAddress(place, place.address)) place.address = null;
  if (detail && !withheld.mentions.isInProse(place, detail.link ?? '')) addDetails(place, detail);
  return place;
}
