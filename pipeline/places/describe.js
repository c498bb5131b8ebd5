import { STATE_NAMES } from '../../src/data/states.js';
import { isAllowedUrl } from '../../src/utils/isAllowedUrl.js';
import { withoutPaperwork } from './amendments.js';
import { classify } from './kinds.js';
import { showName } from './names.js';
import { joinTerms, showArea, showStyle } from './terms.js';
import { readTown } from './towns.js';

// "See Also:78001427" is not a name, and may point to a withheld place.
const CROSS_REFERENCE = /^see\b|\b\d{8,9}\b/i;

/** The fields that details.csv fills where the federal record is silent, and a list of them. */
function withDetails(federal, details) {
  const [detail] = details;
  const offered = detail && {
    architect: joinTerms(detail.architects),
    style: joinTerms(detail.styles, showStyle),
    yearBuilt: detail.yearBuilt,
  };
  const added = Object.entries(offered ?? {}).filter(([field, value]) => value && !federal[field]);
  return {
    ...federal,
    ...Object.fromEntries(added),
    detailsFields: added.map(([field]) => field).join('; ') || null,
    detailsUrl: added.length > 0 ? detail.link : null,
  };
}

/** Everything about a place but where it is, from its sheet row, its features and its details. */
export function describePlace(listing, features, details) {
  const records = [listing, ...features];
  const listedName = withoutPaperwork(listing.name) || listing.name;
  const name = showName(listedName);
  const { city, isVicinity } = readTown(listing.city);
  const { kind, isDistrict } = classify(
    name,
    records.map(({ category }) => category),
  );
  return {
    id: listing.id,
    name,
    listedName: name === listedName ? null : listedName,
    otherNames: joinTerms(listing.otherNames.filter((other) => !CROSS_REFERENCE.test(other))),
    kind,
    isDistrict,
    state: STATE_NAMES[listing.stateCode],
    stateCode: listing.stateCode,
    county: listing.county || null,
    city,
    isVicinity: city !== '' && (isVicinity || features.some((feature) => feature.isVicinity)),
    address: records.find(({ address }) => address)?.address ?? null,
    listedDate: listing.listedDate,
    isLandmark: Boolean(listing.landmarkDate) || features.some(({ isLandmark }) => isLandmark),
    landmarkDate: listing.landmarkDate,
    period: joinTerms(listing.periods),
    significance: joinTerms(listing.areas, showArea),
    acreage: listing.acreage > 0 ? listing.acreage : null,
    parkName: listing.parkName || null,
    nominationUrl: records.find(({ link }) => link && isAllowedUrl(link))?.link ?? null,
    ...withDetails(
      {
        architect: joinTerms(listing.architects),
        style: joinTerms(listing.styles, showStyle),
        yearBuilt: null,
      },
      details,
    ),
  };
}
