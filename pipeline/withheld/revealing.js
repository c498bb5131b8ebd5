import { partition } from 'es-toolkit';
import { groupBy, memoize } from '../collections.js';
import { changesBoundary, isPaperwork } from '../places/amendments.js';
import { countyKeysIn } from '../places/counties.js';
import { toStateCode } from '../places/stateCodes.js';
import { siteCodesOf } from './siteCodes.js';
import { comparableWords } from './subjects.js';
import {
  areApart,
  isAlsoKnownAs,
  isPlainlyTied,
  mayAmend,
  mayDocument,
  takesNameOf,
  toClues,
} from './ties.js';

// A word in more of a state's names than this, such as a given name, is shared by chance.
const MOST_USES_OF_RARE_WORD = 10;

// The sheet also files some originals as paperwork, so that Request Type alone makes no amendment.
const isFiledAsPaperwork = ({ requestType = '' }) => requestType.includes('doc');
const isFiledAsNew = ({ requestType }) => requestType === 'single' || requestType === 'multiple';

export const isBoundaryChange = ({ name, requestType = '' }) =>
  changesBoundary(name) || /boundary|amend|crease/.test(requestType);
const isAmendment = (row) => isBoundaryChange(row) || isPaperwork(row.name);

/** The rows that could be tied to a site at all. Reading every row's clues would take seconds. */
function candidatesAmong(rows, sites, wordsOf) {
  const words = new Set(sites.map(({ telling }) => telling[0]));
  const sharesWord = ({ name }) => wordsOf(name).some((word) => words.has(word));
  const mayHaveAlias = ({ name, otherNames, county }) =>
    (otherNames || /[([\d]/.test(name)) &&
    (sites.some((site) => !areApart({ counties: countyKeysIn(county) }, site)) ||
      siteCodesOf({ name, otherNames }).length > 0);
  return rows.filter(
    (row) => mayHaveAlias(row) || isAmendment(row) || isFiledAsPaperwork(row) || sharesWord(row),
  );
}

/** Whether a row that is not marked as an amendment may be a withheld site all the same. */
function isUnmarkedTwin(listing, site) {
  if (isFiledAsPaperwork(site.row) && isFiledAsNew(listing.row)) return false;
  return (
    takesNameOf(listing, site) ||
    isAlsoKnownAs(listing, site) ||
    (isFiledAsPaperwork(listing.row) && mayDocument(listing, site))
  );
}

function revealingInState(shown, sites, sitesElsewhere) {
  const wordsOf = memoize(comparableWords);
  const rowsWith = memoize((word) => shown.filter(({ name }) => wordsOf(name).includes(word)));
  const isRare = (word) =>
    rowsWith(word).filter((row) => !isAmendment(row)).length <= MOST_USES_OF_RARE_WORD;
  const candidates = candidatesAmong(shown, sites, wordsOf).map(toClues);
  const originals = sites.filter(({ row }) => !isAmendment(row));
  const twins = candidates.filter(
    (listing) =>
      !isAmendment(listing.row) && originals.some((site) => isUnmarkedTwin(listing, site)),
  );
  const isSuspect = (listing) =>
    sites.some((site) => mayAmend(listing, site, isRare)) ||
    sitesElsewhere.some((site) => isPlainlyTied(listing, site) && !isAmendment(site.row));
  const suspects = candidates.filter((listing) => isAmendment(listing.row) && isSuspect(listing));

  // An amendment whose own original is public shows nothing that the original does not.
  const hasHiddenOriginal = ({ subject }) =>
    [...sites, ...twins].some((site) => site.subject === subject && !isBoundaryChange(site.row));
  const hasPublicOriginal = ({ subject, telling }) => {
    // More paperwork under a new name may be for the withheld site, so it vouches for nothing.
    const isSameName = sites.some((site) => site.subject === subject);
    return rowsWith(telling[0]).some(
      (row) =>
        (isSameName ? !isBoundaryChange(row) : !isAmendment(row)) &&
        toClues(row).subject === subject,
    );
  };
  const amendments = suspects.filter((each) => hasHiddenOriginal(each) || !hasPublicOriginal(each));
  return [...twins, ...amendments].map(({ row }) => row.id);
}

/**
 * The rows that stay listed, but whose position or address would give a withheld site away. An
 * amendment has its own number, so its names, county and references must tie it to the site.
 */
export function findRevealingIds(shown, hidden) {
  const sites = hidden.map(toClues);
  return new Set(
    [...groupBy(shown, ({ state }) => toStateCode(state))].flatMap(([stateCode, rows]) => {
      const isInState = ({ row }) => toStateCode(row.state) === stateCode;
      return revealingInState(rows, ...partition(sites, isInState));
    }),
  );
}
