import { GUIDE_BRIEFS } from './guideBriefs.js';
import { mentions } from './entries.js';

/** Characters of nomination in one request: those that all six views share, and a view's own. */
export const BUDGET = { shared: 44_000, view: 16_000 };
// What a passage's delimiters add to it, at most.
const MARKUP_LENGTH = 50;

const HISTORY_TERMS = ['significan', 'histor', 'built', 'founded', 'designed', 'owner', 'century'];
const FORM_TERMS = ['paperwork reduction', 'enter categories', 'check one', 'certif', 'utm ref'];
// The statement of significance seldom marks its end, so its pull fades over this many passages.
const STATEMENT_REACH = 40;
const WEIGHT = { statement: 12, opening: 8, place: 2, form: -4, neighbour: -20, viewTerm: 4 };
const OPENING_PASSAGES = 4;

const countIn = (text, terms) => terms.filter((term) => text.includes(term)).length;
const costOf = ({ text, neighbour = '' }) => text.length + neighbour.length + MARKUP_LENGTH;

function scorePassages(passages, sections, place) {
  const startOf = (section) =>
    section
      ? passages.findIndex(
          ({ page, end }) => page > section.page || (page === section.page && end > section.offset),
        )
      : -1;
  const pull = (index, start, reach) =>
    start >= 0 && index >= start ? Math.max(0, 1 - (index - start) / reach) : 0;
  const [statement, description] = [sections.significance, sections.description].map(startOf);
  const namesPlace = mentions(place);

  return passages.map((passage, index) => {
    const text = passage.text.toLowerCase();
    const score =
      WEIGHT.statement * pull(index, statement, STATEMENT_REACH) +
      WEIGHT.opening * pull(index, description, OPENING_PASSAGES) +
      WEIGHT.place * namesPlace(text) +
      WEIGHT.form * countIn(text, FORM_TERMS) +
      WEIGHT.neighbour * Boolean(passage.neighbour) +
      countIn(text, HISTORY_TERMS);
    return { passage, index, text, score };
  });
}

function takeBest(candidates, budget) {
  const taken = [];
  const left = [];
  let room = budget;
  for (const candidate of [...candidates].sort((a, b) => b.score - a.score)) {
    const cost = costOf(candidate.passage);
    (cost <= room ? taken : left).push(candidate);
    if (cost <= room) room -= cost;
  }
  return { passages: taken.sort((a, b) => a.index - b.index).map(({ passage }) => passage), left };
}

/** The passages to send, in page order: `shared` is the same for every view, `forView` is not. */
export function choosePassages(passages, { sections, place, view }) {
  const shared = takeBest(scorePassages(passages, sections, place), BUDGET.shared);
  const terms = GUIDE_BRIEFS[view].terms.split(' ');
  for (const candidate of shared.left) {
    candidate.score += WEIGHT.viewTerm * countIn(candidate.text, terms);
  }
  return { shared: shared.passages, forView: takeBest(shared.left, BUDGET.view).passages };
}
