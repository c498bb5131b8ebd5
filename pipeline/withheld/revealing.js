import { groupBy } from '../collections.js';
import { changesBoundary, isPaperwork } from '../places/amendments.js';
import { toStateCode } from '../places/stateCodes.js';
import { comparableWords } from './subjects.js';
import { mayAmend, mayDocument, takesNameOf, toClues } from './ties.js';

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
  return rows.filter((row) => isAmendment(row) || isFiledAsPaperwork(row) || sharesWord(row));
}

/** Whether a row that is not marked as an amendment may be a withheld site all the same. */
function isUnmarkedTwin(listing, site) {
  if (isAmendment(site.row)) return false;
  if (isFiledAsPaperwork(site.row) && isFiledAsNew(listing.row)) return false;
  return (
    takesNameOf(listing, site) || (isFiledAsPaperwork(listing.row) && mayDocument(listing, site))
  );
}

function revealingInState(shown, hidden) {
  const sites = hidden.map(toClues);
  const candidates = candidatesAmong(shown, sites).map(toClues);
  const twins = candidates.filter(
    (listing) => !isAmendment(listing.row) && sites.some((site) => isUnmarkedTwin(listing, site)),
  );
  const suspects = candidates.filter(
    (listing) => isAmendment(listing.row) && sites.some((site) => mayAmend(listing, site)),
  );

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
  const byState = (rows) => groupBy(rows, ({ state }) => toStateCode(state));
  const shownByState = byState(shown);
  return new Set(
    [...byState(hidden)].flatMap(([stateCode, sites]) =>
      revealingInState(shownByState.get(stateCode) ?? [], sites),
    ),
  );
}
