import { partition } from 'es-toolkit';
import { groupBy } from '../collections.js';
import { changesBoundary, isPaperwork } from '../places/amendments.js';
import { toStateCode } from '../places/stateCodes.js';
import { comparableWords } from './subjects.js';
import {
  isAlsoKnownAs,
  isPlainlyTied,
  mayAmend,
  mayDocument,
  takesNameOf,
  toClues,
} from './ties.js';

// The sheet also files some originals as paperwork, so that Request Type alone makes no amendment.
const isFiledAsPaperwork = ({ requestType = '' }) => requestType.includes('doc');
const isFiledAsNew = ({ requestType }) => requestType === 'single' || requestType === 'multiple';

export const isBoundaryChange = ({ name, requestType = '' }) =>
  changesBoundary(name) || requestType.includes('boundary');
const isAmendment = (row) => isBoundaryChange(row) || isPaperwork(row.name);

/** The rows that could be tied to a site at all. Reading every row's clues would take seconds. */
function candidatesAmong(rows, sites) {
  const words = new Set(sites.map(({ telling }) => telling[0]));
  const sharesWord = ({ name }) => comparableWords(name).some((word) => words.has(word));
  const mayHaveAlias = ({ name, otherNames }) => otherNames || /[([\d]/.test(name);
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
  const candidates = candidatesAmong(shown, sites).map(toClues);
  const originals = sites.filter(({ row }) => !isAmendment(row));
  const twins = candidates.filter(
    (listing) =>
      !isAmendment(listing.row) && originals.some((site) => isUnmarkedTwin(listing, site)),
  );
  const isSuspect = (listing) =>
    sites.some((site) => mayAmend(listing, site)) ||
    sitesElsewhere.some((site) => isPlainlyTied(listing, site) && !isAmendment(site.row));
  const suspects = candidates.filter((listing) => isAmendment(listing.row) && isSuspect(listing));

  // An amendment whose own original is public shows nothing that the original does not.
  const hasHiddenOriginal = ({ subject }) =>
    [...sites, ...twins].some((site) => site.subject === subject && !isBoundaryChange(site.row));
  const hasPublicOriginal = ({ subject, telling }) => {
    // More paperwork under a new name may be for the withheld site, so it vouches for nothing.
    const isSameName = sites.some((site) => site.subject === subject);
    return shown.some(
      (row) =>
        (isSameName ? !isBoundaryChange(row) : !isAmendment(row)) &&
        comparableWords(row.name).includes(telling[0]) &&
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
