// Plain text made from an article keeps marks such as "[citation needed]", and a footnote's page: ":5".
const EDITORS_MARKS =
  / ?\[(?:[a-z]+ needed|[a-z ]+\?|update|note \d+|\d+)\]|(?<=[.,]) ?\[[a-z]\](?= |$)|(?<=[.,]) :(?:Part )?\d+(?:(?:[-–]|, ?)\d+)*/gi;

const BRACKETS = / ?\((?:[^()]|\([^()]*\))*\)/g;
// A pronunciation, a bare link or nothing at all, none of which can be read aloud.
const UNREADABLE = /[ˈˌː]|^ ?\((?:pronounced|https?:|listen\)|[ ,;]*\))/;

const withoutMarkup = (text) =>
  text
    .replace(EDITORS_MARKS, '')
    .replace(BRACKETS, (aside) => (UNREADABLE.test(aside) ? '' : aside));

export const isWikipedia = (url) => /(?:^|\.)wikipedia\.org$/.test(new URL(url).hostname);

/** A row of summaries.csv as a place's `summary`. Its link says whom to credit. */
export function toSummary({ text, link }) {
  return link && isWikipedia(link)
    ? { text: withoutMarkup(text), url: link, source: 'wikipedia', page: null }
    : { text, url: link, source: 'other', page: null };
}

/** What `gather` took from a nomination, as a place's `summary`. */
export const fromOpening = (opening) => ({ ...opening, source: 'nomination' });
