/**
 * The six views, in the order of their tabs. Headings are the app's own, since a heading written by
 * a model would be a claim that nothing checks.
 */
export const GUIDE_VIEWS = {
  nomination: {
    tab: 'Nomination',
    title: 'What the nomination says',
    icon: 'document-text-outline',
    headings: ['Why it was listed', 'What to look for', 'In doubt'],
  },
  events: {
    tab: 'What happened',
    title: 'What happened there',
    icon: 'time-outline',
    headings: ['Beginnings', 'The years that followed', 'Gaps in the story'],
  },
  makers: {
    tab: 'Who designed',
    title: 'Who designed and built it',
    icon: 'hammer-outline',
    headings: ['The designer', 'Patrons, builders and trades', 'Still unnamed'],
  },
  omitted: {
    tab: 'Left out',
    title: 'Whose perspective the record left out',
    icon: 'people-outline',
    headings: ['At the edge of the page', 'Between the lines', 'Never asked'],
  },
  neighbourhood: {
    tab: 'Neighbourhood',
    title: 'How the neighbourhood changed',
    icon: 'business-outline',
    headings: ['The early setting', 'What changed', 'Beyond the record'],
  },
  sources: {
    tab: 'Sources',
    title: 'What primary sources survive',
    icon: 'archive-outline',
    headings: ['Documents and pictures', 'Later accounts', 'Where to look next'],
  },
};

export const VIEW_IDS = Object.keys(GUIDE_VIEWS);

export const CLAIM_KINDS = ['fact', 'inference', 'question'];

/** What a claim is called. A fact is unchecked until the second reading confirms it. */
export const STANDINGS = {
  fact: 'Fact',
  unchecked: 'Unchecked',
  inference: 'Inference',
  question: 'Open question',
};

export const standingOf = ({ kind, isConfirmed }) =>
  kind === 'fact' && !isConfirmed ? 'unchecked' : kind;

export const uncheckedIn = (report) =>
  report?.claims.filter((claim) => standingOf(claim) === 'unchecked') ?? [];
